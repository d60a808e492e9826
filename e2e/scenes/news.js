const assert = require('node:assert/strict');
const { guest } = require('../support/backend');
const {
  buildListStateScenes,
  chainSteps,
  fillSearchField,
  goOfflineWhenIdle,
  pressControl,
} = require('../support/sceneSteps');

const LONG_TITLE =
  'Crónica interminable de una madrugada de acoples, reencuentros y amplificadores prestados';

const replaceWithAwkwardNews = async (app) => {
  const { items } = await guest.call('listNews');
  const awkwardItems = items.slice(0, 4).map((item) => ({
    ...item,
    title: LONG_TITLE,
    imageUrl: 'https://blog.example.com/missing.jpg',
  }));
  app.replaceResponse('listNews', { items: awkwardItems, nextCursor: null });
  app.replaceResponse('getNewsItem', awkwardItems[0]);
};

const waitForRecoveryScreen = async (app) => {
  await app.page.getByRole('heading', { name: 'Se nos fue la luz' }).waitFor();
  // React logs the render error that the scene causes.
  assert.match(app.consoleErrors.shift(), /^TypeError/);
};

module.exports = [
  { name: 'list' },
  ...buildListStateScenes('list', '/', 'listNews'),
  { name: 'list-offline-first-run', prepare: (app) => app.goOffline() },
  { name: 'list-long-titles-broken-images', prepare: replaceWithAwkwardNews },
  { name: 'detail', show: pressControl(/^Ánima: «Tocar/) },
  {
    name: 'detail-body',
    show: chainSteps(pressControl(/^Yunque Negro cierra/), ({ page }) =>
      page.getByText(/min de lectura/).evaluate((element) => element.scrollIntoView()),
    ),
  },
  {
    name: 'detail-long-title',
    prepare: replaceWithAwkwardNews,
    show: pressControl(/^Crónica interminable/),
  },
  {
    name: 'detail-loading',
    path: '/news/any',
    prepare: (app) => app.delayOperation('getNewsItem'),
  },
  {
    name: 'detail-deleted',
    path: '/news/missing',
    prepare: (app) => app.allowFailure('getNewsItem'),
  },
  {
    name: 'recovery',
    prepare: (app) =>
      app.replaceResponse('listNews', { items: [{ id: 'malformed' }], nextCursor: null }),
    show: waitForRecoveryScreen,
  },
  { name: 'search', path: '/search' },
  { name: 'search-results', path: '/search', show: fillSearchField('yunque') },
  { name: 'search-no-match', path: '/search', show: fillSearchField('reguetón') },
  {
    name: 'search-loading',
    path: '/search',
    prepare: (app) => app.delayOperation('searchCatalogue'),
    show: fillSearchField('yunque'),
  },
  {
    name: 'search-error',
    path: '/search',
    prepare: (app) => app.failOperation('searchCatalogue'),
    show: fillSearchField('yunque'),
  },
  {
    name: 'search-offline',
    path: '/search',
    show: chainSteps(goOfflineWhenIdle, fillSearchField('yunque')),
  },
];
