import { applyPendingWrites } from '../../services/writes';
import { buildTestSetlist } from '../support/aiRecords';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { TEST_ACCOUNT_ID, buildPage, buildTestBand } from '../support/testRecords';
import { startTestServices } from '../support/testServices';

const RESPONSE_DELAY_MS = 100;

const setlist = buildTestSetlist();
const creation = { operation: 'saveSetlist', input: setlist };
const renaming = { operation: 'saveSetlist', input: { ...setlist, title: 'Despedida' } };
const deletion = { operation: 'deleteSetlist', input: { id: setlist.id } };

const settleRequests = () => jest.advanceTimersByTimeAsync(10 * RESPONSE_DELAY_MS);

/** `log` records when each request starts and ends. */
const startWithSetlistServer = async () => {
  const setlistById = new Map();
  const log = [];
  const handleSlowly =
    (applyInput) =>
    async (input, { operation }) => {
      log.push(`start ${operation}`);
      applyInput(input);
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      log.push(`end ${operation}`);
      return { ...input, newAchievements: [] };
    };
  const responses = {
    saveSetlist: handleSlowly((input) => setlistById.set(input.id, input)),
    deleteSetlist: handleSlowly(({ id }) => setlistById.delete(id)),
  };
  const testServices = await startTestServices({ accountId: TEST_ACCOUNT_ID, responses });
  return { ...testServices, setlistById, log };
};

test('a setlist that the server stored before the app was killed is stored once', async () => {
  const { services, backend, restart, setlistById } = await startWithSetlistServer();
  const { saveSetlist } = backend.responses;
  backend.responses.saveSetlist = (input, request) =>
    saveSetlist(input, request).then(neverRespond);
  services.writeQueue.enqueue(creation);
  await settleRequests();
  backend.responses.saveSetlist = saveSetlist;

  const restartedApp = await restart();
  await settleRequests();

  expect(backend.getInputs('saveSetlist')).toEqual([setlist, setlist]);
  expect(setlistById.size).toBe(1);
  expect(restartedApp.services.store.getState().pendingWrites).toEqual([]);
});

test('an offline creation, renaming and deletion are sent one at a time on reconnect and resume', async () => {
  const { services, adapters, setOnline, setlistById, log } = await startWithSetlistServer();
  setOnline(false);
  adapters.device.emitForeground(false);
  [creation, renaming, deletion].forEach(services.writeQueue.enqueue);
  await settleRequests();

  setOnline(true);
  adapters.device.emitForeground(true);
  await settleRequests();

  expect(log).toEqual([
    'start saveSetlist',
    'end saveSetlist',
    'start saveSetlist',
    'end saveSetlist',
    'start deleteSetlist',
    'end deleteSetlist',
  ]);
  expect(setlistById.size).toBe(0);
});

test('with an expired token, a favourite and a setlist are stored around a refused vote', async () => {
  const { services, backend, setOnline, setlistById } = await startWithSetlistServer();
  const favouriteIds = [];
  const requireRefreshedToken = (respond) => (input, request) =>
    request.headers.Authorization.endsWith(':refreshed')
      ? respond(input, request)
      : refuseWith(401, 'unauthenticated')();
  Object.assign(backend.responses, {
    toggleFavourite: requireRefreshedToken(({ targetId }) => {
      favouriteIds.push(targetId);
      return { newAchievements: [] };
    }),
    voteBattle: requireRefreshedToken(refuseWith(409, 'alreadyVotedToday')),
    saveSetlist: requireRefreshedToken(backend.responses.saveSetlist),
  });
  setOnline(false);
  [
    {
      operation: 'toggleFavourite',
      input: { targetType: 'band', targetId: 'yunque-negro', isFavourite: true },
      preview: buildTestBand(),
    },
    { operation: 'voteBattle', input: { id: 'vote', bandAId: 'a', bandBId: 'b', winnerId: 'a' } },
    creation,
  ].forEach(services.writeQueue.enqueue);
  await settleRequests();

  setOnline(true);
  await settleRequests();

  const { pendingWrites, toasts } = services.store.getState();
  expect(favouriteIds).toEqual(['yunque-negro']);
  expect([...setlistById.keys()]).toEqual(['noche-perfecta']);
  expect(toasts.map(({ message }) => message)).toEqual(['Ya has votado hoy']);
  expect(pendingWrites).toEqual([]);
});

test('a pending save of a setlist on a later page replaces it there', () => {
  const otherSetlist = buildTestSetlist({ id: 'other' });
  const data = { pages: [buildPage([otherSetlist], 'next'), buildPage([setlist])] };

  const { pages } = applyPendingWrites('listSetlists', data, [renaming, renaming]);

  expect(pages.map((page) => page.items)).toEqual([[otherSetlist], [renaming.input]]);
});
