const { storeSetlist } = require('../support/aiSteps');
const { createMember } = require('../support/backend');
const { LONG_QUOTE, SHORT_QUESTIONS } = require('../support/gameRecords');
const {
  completePersonalityTest,
  playTriviaRound,
  signInAsPlayer,
} = require('../support/gameSteps');
const { chainSteps, pressControl } = require('../support/sceneSteps');

// Unlike a phone's, the browser's capture ignores `object-fit`, so a scene shows the view itself.
const replaceAppWithSharedView = () => {
  globalThis.estruendoServices.adapters.sharing.shareView = async (view) => {
    const card = Object.assign(view.cloneNode(true), { id: 'shared-card' });
    card.style.zoom = 320 / view.offsetWidth;
    document.getElementById('root').style.display = 'none';
    document.body.append(card);
  };
};

/** Presses the share button `name`, then replaces the app with the card that it shared. */
const showSharedImage = (name) => async (app) => {
  await app.page.evaluate(replaceAppWithSharedView);
  await app.page.getByRole('button', { name, exact: true }).click();
  await app.page.locator('#shared-card').waitFor();
};

const buildSetlistScene = (name, songCount) => ({
  name,
  path: '/setlists',
  prepare: async (app) => {
    const account = await createMember();
    await storeSetlist(account, { songCount });
    await app.signIn(account);
  },
  show: chainSteps(pressControl(/^Noche perfecta/), showSharedImage('Compartir setlist')),
});

module.exports = [
  {
    name: 'achievement',
    path: '/profile',
    prepare: signInAsPlayer,
    show: showSharedImage('Compartir logro'),
  },
  {
    name: 'trivia',
    path: '/trivia/daily',
    prepare: (app) =>
      app.replaceResponse('getTriviaQuestions', { questions: SHORT_QUESTIONS, date: '2027-01-08' }),
    show: chainSteps(
      (app) => playTriviaRound(app, SHORT_QUESTIONS, [4, 8]),
      showSharedImage('Compartir logro'),
    ),
  },
  {
    name: 'test-result',
    path: '/tests/whichBand',
    show: chainSteps(completePersonalityTest, showSharedImage('Compartir')),
  },
  {
    name: 'long-quote',
    path: '/quote',
    prepare: (app) => app.replaceResponse('getQuote', LONG_QUOTE),
    show: showSharedImage('Compartir'),
  },
  buildSetlistScene('setlist', 7),
  buildSetlistScene('long-setlist', 25),
  { name: 'event', path: '/events/cumbre-de-acero', show: showSharedImage('Compartir evento') },
  { name: 'band', path: '/bands/yunque-negro', show: showSharedImage('Compartir banda') },
];
