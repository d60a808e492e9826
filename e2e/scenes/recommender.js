const { acceptConsent } = require('../support/aiSteps');
const { createMember } = require('../support/backend');
const { chainSteps, fillSearchField, pressControl } = require('../support/sceneSteps');

const signInWithFavourites = async (app) => {
  const account = await createMember();
  for (const targetId of ['yunque-negro', 'anima', 'catedral-hundida']) {
    await account.call('toggleFavourite', { targetType: 'band', targetId, isFavourite: true });
  }
  await app.signIn(account);
};

const addUnlistedBand = (app) =>
  app.routeOperation('generateAiResponse', async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.recommendations[1], {
      name: 'Los Hijos Pródigos del Alto Horno',
      band: null,
    });
    await route.fulfill({ json });
  });

const openPicker = pressControl('Añadir banda');
const requestBands = chainSteps(pressControl('Descubrir bandas'), acceptConsent);

module.exports = [
  { name: 'form', prepare: signInWithFavourites },
  { name: 'no-bands', show: pressControl('Descubrir bandas') },
  { name: 'picker', prepare: signInWithFavourites, show: openPicker },
  { name: 'picker-loading', prepare: (app) => app.delayOperation('listBands'), show: openPicker },
  { name: 'picker-no-match', show: chainSteps(openPicker, fillSearchField('zzzz')) },
  { name: 'picker-offline', prepare: (app) => app.goOffline(), show: openPicker },
  {
    name: 'guest-limit',
    prepare: (app) =>
      app.failOperation('generateAiResponse', { status: 429, code: 'dailyLimitReached' }),
    show: chainSteps(
      openPicker,
      pressControl(/./, 'checkbox'),
      pressControl('Listo'),
      requestBands,
    ),
  },
  {
    name: 'results',
    prepare: chainSteps(signInWithFavourites, addUnlistedBand),
    show: chainSteps(pressControl('Quitar Ánima'), requestBands),
  },
].map((scene) => ({ path: '/recommender', ...scene }));
