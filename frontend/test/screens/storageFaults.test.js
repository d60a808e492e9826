import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../support/fakeAdapters';
import { neverRespond } from '../support/fakeBackend';
import { pressControl, renderApp, restartOffline } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage, buildTestEvent } from '../support/testRecords';

const event = buildTestEvent();
const ADD_LABEL = /^Añadir Gira/;

const renderAgenda = (storage) =>
  renderApp({
    path: 'agenda',
    accountId: TEST_ACCOUNT_ID,
    storage,
    responses: { listEvents: buildPage([event]) },
  });

const corruptCache = ({ adapters }, corruptValue) => {
  for (const [key, value] of adapters.storage.values) {
    if (key.startsWith('cache:')) {
      adapters.storage.values.set(key, corruptValue(value));
    }
  }
};

const truncateValue = (value) => value.slice(0, 40);

const createFullCacheStorage = () => ({
  ...createFakeStorage(),
  multiSet: () => Promise.reject(new Error('database or disk is full')),
});

afterEach(() => jest.restoreAllMocks());

test('with no room for the cache, a screen shows what it fetches', async () => {
  await renderAgenda(createFullCacheStorage());

  expect(screen.getByText(event.name)).toBeVisible();
});

test('with no room for the cache, an offline favourite is sent after a restart', async () => {
  const app = await renderAgenda(createFullCacheStorage());
  await app.setOnline(false);
  await pressControl(ADD_LABEL);
  app.backend.isReachable = true;

  await app.restart();

  expect(app.backend.getInputs('toggleFavourite')).toEqual([
    { targetType: 'event', targetId: 'gira-hierro', isFavourite: true },
  ]);
});

test('a truncated cache is replaced at the next start with a connection', async () => {
  const app = await renderAgenda();
  corruptCache(app, truncateValue);

  await restartOffline(await app.restart());

  expect(screen.getByText(event.name)).toBeVisible();
});

test('a truncated cache loses no pending write', async () => {
  const app = await renderAgenda();
  await app.setOnline(false);
  await pressControl(ADD_LABEL);
  corruptCache(app, truncateValue);

  await app.restart('profile/events');

  expect(screen.getByRole('button', { name: /^Quitar Gira/ })).toBeVisible();
});

test('the recovery screen discards a cached record that cannot be rendered', async () => {
  const app = await renderAgenda();
  corruptCache(app, (value) => value.replace('"bands":[{', '"lineup":[{'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  app.backend.responses.listEvents = neverRespond;
  await app.restart();
  app.backend.responses.listEvents = buildPage([event]);

  await pressControl('Volver a empezar');

  expect(screen.getByText(event.name)).toBeVisible();
});

test.each([
  ['preferences', { theme: 'neon' }],
  ['preferences', { language: 'xx' }],
  ['preferences', { agendaFilters: { genre: 'polka' } }],
  ['preferences', { agendaFilters: { period: 'decade' } }],
  [
    'writeQueue',
    { accountId: TEST_ACCOUNT_ID, writes: [null, { operation: 'unknown', input: {} }] },
  ],
])('the app starts with the stored %s %j', async (key, value) => {
  await renderAgenda(createFakeStorage(new Map([[key, JSON.stringify({ version: 1, value })]])));

  expect(screen.getByText('Vie 5 mar · 21:00')).toBeVisible();
});
