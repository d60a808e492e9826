const { createMember, guest } = require('../support/backend');
const { LONG_QUESTIONS, SHORT_QUESTIONS } = require('../support/gameRecords');
const { playTriviaRound } = require('../support/gameSteps');
const { chainSteps, goOfflineWhenIdle, pressControl } = require('../support/sceneSteps');

const path = '/trivia/daily';
const startRound = pressControl('Empezar');
const serveQuestions = (questions) => (app) =>
  app.replaceResponse('getTriviaQuestions', { questions });

const playDailyRound = async (app) => {
  const { questions } = await guest.call('getTriviaQuestions', { mode: 'daily' });
  await playTriviaRound(app, questions);
};

module.exports = [
  { name: 'intro', path },
  {
    name: 'intro-played',
    path,
    show: chainSteps(playDailyRound, (app) => app.restart(path)),
  },
  { name: 'question', path, prepare: serveQuestions(SHORT_QUESTIONS), show: startRound },
  {
    name: 'wrong-answer',
    path,
    prepare: serveQuestions(SHORT_QUESTIONS),
    show: chainSteps(startRound, pressControl('Madrid')),
  },
  {
    name: 'long-correct-answer',
    path,
    prepare: serveQuestions(LONG_QUESTIONS),
    show: chainSteps(startRound, pressControl('Nevaba')),
  },
  {
    name: 'summary-perfect',
    path,
    prepare: async (app) => app.signIn(await createMember()),
    show: playDailyRound,
  },
  {
    name: 'summary-guest',
    path,
    prepare: serveQuestions(SHORT_QUESTIONS),
    show: (app) => playTriviaRound(app, SHORT_QUESTIONS, [3, 6, 9]),
  },
  { name: 'leave', path, show: chainSteps(startRound, pressControl('Cerrar')) },
  { name: 'loading', path, prepare: (app) => app.delayOperation('getTriviaQuestions') },
  { name: 'empty', path, prepare: serveQuestions([]) },
  {
    name: 'offline',
    path: '/fun',
    show: chainSteps(goOfflineWhenIdle, pressControl('Trivia rock')),
  },
  { name: 'error', path, prepare: (app) => app.failOperation('getTriviaQuestions') },
];
