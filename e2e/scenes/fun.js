const { randomUUID } = require('node:crypto');
const { createMember } = require('../support/backend');
const { LONG_QUOTE } = require('../support/gameRecords');
const { completePersonalityTest, signInAsPlayer } = require('../support/gameSteps');
const { chainSteps, goOfflineWhenIdle, pressControl } = require('../support/sceneSteps');

const serveQuote = (quote) => (app) =>
  app.routeOperation('getQuote', (route) =>
    route.fulfill({ contentType: 'application/json', body: JSON.stringify(quote) }),
  );

const signInWithTestResults = async (app) => {
  const member = await signInAsPlayer(app);
  for (const [index, testType] of ['style', 'whichBand', 'style', 'whichBand'].entries()) {
    await member.call('saveTestResult', {
      id: randomUUID(),
      testType,
      answers: Array(8).fill(index),
    });
  }
};

const scrollToAchievements = async (app) => {
  const heading = app.page.getByRole('heading', { name: 'Logros' });
  await heading.waitFor();
  await app.waitForIdle();
  await heading.evaluate((element) => element.scrollIntoView());
};

module.exports = [
  { name: 'hub', path: '/fun', prepare: signInAsPlayer },
  { name: 'hub-guest', path: '/fun' },
  { name: 'quote', path: '/quote' },
  {
    name: 'quote-long-offline',
    path: '/quote',
    prepare: serveQuote(LONG_QUOTE),
    show: goOfflineWhenIdle,
  },
  {
    name: 'quote-scrolled',
    path: '/quote',
    prepare: serveQuote(LONG_QUOTE),
    show: ({ page }) => page.getByRole('button', { name: 'Compartir' }).scrollIntoViewIfNeeded(),
  },
  { name: 'quote-empty', path: '/quote', prepare: serveQuote(null) },
  { name: 'quote-loading', path: '/quote', prepare: (app) => app.delayOperation('getQuote') },
  { name: 'quote-error', path: '/quote', prepare: (app) => app.failOperation('getQuote') },
  {
    name: 'test-question',
    path: '/tests/whichBand',
    show: chainSteps(
      pressControl(/^Maldigo/, 'radio'),
      pressControl(/^Lo mismo/, 'radio'),
      pressControl('Pregunta anterior'),
    ),
  },
  { name: 'test-result', path: '/tests/style', show: (app) => completePersonalityTest(app, 3) },
  {
    name: 'profile-sections',
    path: '/profile',
    prepare: signInWithTestResults,
    show: scrollToAchievements,
  },
  {
    name: 'profile-sections-empty',
    path: '/profile',
    prepare: async (app) => app.signIn(await createMember()),
    show: scrollToAchievements,
  },
];
