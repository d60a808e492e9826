const { acceptConsent, fillField, sendQuestion, storeQuestion } = require('../support/aiSteps');
const { createMember } = require('../support/backend');
const { chainSteps, goOfflineWhenIdle, pressControl } = require('../support/sceneSteps');

const signInWithQuestions =
  (...questions) =>
  async (app) => {
    const account = await createMember();
    for (const question of questions) {
      await storeQuestion(account, question);
    }
    await app.signIn(account);
  };

const signIn = signInWithQuestions();
const signInWithHistory = signInWithQuestions('Quiero algo lento y pesado, cantado en español');
const askAboutDates = chainSteps(sendQuestion('¿Tocan pronto?'), acceptConsent);

const buildFailureScene = (name) => ({
  name,
  prepare: chainSteps(signInWithHistory, (app) =>
    app.failOperation('generateAiResponse', { status: 502, code: 'aiFailed' }),
  ),
  show: askAboutDates,
});

module.exports = [
  { name: 'guest' },
  { name: 'loading', prepare: chainSteps(signIn, (app) => app.delayOperation('listChatMessages')) },
  { name: 'error', prepare: chainSteps(signIn, (app) => app.failOperation('listChatMessages')) },
  { name: 'empty', prepare: signIn },
  { name: 'consent', prepare: signIn, show: sendQuestion('Hola') },
  { name: 'cards', prepare: signInWithQuestions('Algo lento y pesado', '¿Tocan pronto?') },
  {
    name: 'typing',
    prepare: chainSteps(signInWithHistory, (app) => app.delayOperation('generateAiResponse')),
    show: askAboutDates,
  },
  buildFailureScene('failed'),
  {
    name: 'limit',
    prepare: chainSteps(signInWithQuestions(...Array(30).fill('Algo lento y pesado')), (app) =>
      app.allowFailure('generateAiResponse'),
    ),
    show: askAboutDates,
  },
  {
    ...buildFailureScene('failed-twice'),
    show: chainSteps(askAboutDates, sendQuestion('¿Cuál es su mejor disco?')),
  },
  {
    name: 'too-long',
    prepare: signInWithHistory,
    show: fillField('Pregunta sobre música', 'Más doble bombo. '.repeat(30)),
  },
  { name: 'dictation', prepare: signInWithHistory, show: pressControl('Dictar pregunta') },
  { name: 'offline', prepare: signInWithHistory, show: goOfflineWhenIdle },
  { name: 'report', prepare: signInWithHistory, show: pressControl(/^Reportar respuesta/) },
  { name: 'clear', prepare: signInWithHistory, show: pressControl('Borrar conversación') },
].map((scene) => ({ path: '/assistant', ...scene }));
