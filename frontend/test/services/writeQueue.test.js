import { MINUTE_MS } from '@estruendo/common/durations';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { TEST_ACCOUNT_ID } from '../support/testRecords';
import { startTestServices } from '../support/testServices';
import { buildFavouriteWrite, buildProfileWrite, countPendingWrites } from '../support/testWrites';

const favouriteWrite = buildFavouriteWrite('anima');
const profileWrite = buildProfileWrite({ bio: 'Doom' });

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

const startAsMember = (responses) =>
  startTestServices({ accountId: TEST_ACCOUNT_ID, responses: { updateProfile: {}, ...responses } });

const enqueueWrites = async ({ services }, ...writes) => {
  writes.forEach(services.writeQueue.enqueue);
  await advanceTime();
};

const getWriteRequests = ({ backend }) =>
  backend.requests.filter(({ operation }) => /^(toggle|update|vote)/.test(operation));

const getSentInputs = (app) => getWriteRequests(app).map(({ input }) => input);

const getToastMessages = ({ services }) =>
  services.store.getState().toasts.map(({ message }) => message);

const signInAs = async ({ services, adapters }, accountId) => {
  await services.session.signIn(await adapters.auth.signInWithCustomToken(accountId));
  await advanceTime(MINUTE_MS);
};

test('a write is stored before it is sent', async () => {
  let storedQueue;
  const app = await startAsMember({
    updateProfile: () => {
      storedQueue = app.adapters.storage.values.get('writeQueue');
      return {};
    },
  });

  await enqueueWrites(app, profileWrite);

  expect(storedQueue).toContain('"bio":"Doom"');
});

test('a write is sent again after the app is killed before its response', async () => {
  const app = await startAsMember({ updateProfile: neverRespond });
  await enqueueWrites(app, profileWrite);
  app.backend.responses.updateProfile = {};

  const restartedApp = await app.restart();
  await advanceTime();

  expect(getSentInputs(app)).toEqual([{ bio: 'Doom' }, { bio: 'Doom' }]);
  expect(countPendingWrites(await restartedApp.restart())).toBe(0);
});

test('a simultaneous reconnection and resume send three writes in order, one at a time', async () => {
  const events = [];
  const app = await startAsMember({
    updateProfile: async ({ bio }) => {
      events.push(`start ${bio}`);
      await new Promise((resolve) => setTimeout(resolve, 3000));
      events.push(`end ${bio}`);
      return {};
    },
  });
  app.setOnline(false);
  await enqueueWrites(app, ...['1', '2', '3'].map((bio) => buildProfileWrite({ bio })));
  app.adapters.device.emitForeground(false);

  app.setOnline(true);
  app.adapters.device.emitForeground(true);
  await advanceTime(MINUTE_MS);

  expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2', 'start 3', 'end 3']);
});

test('with an expired token, two writes are stored and the vote between them shows its refusal', async () => {
  const storedOperations = [];
  const requireFreshToken = (respond) => (input, request) =>
    request.headers.Authorization.endsWith(':refreshed')
      ? respond(request)
      : refuseWith(401, 'unauthenticated')();
  const storeWrite = requireFreshToken(({ operation }) => {
    storedOperations.push(operation);
    return { newAchievements: [] };
  });
  const app = await startAsMember({
    toggleFavourite: storeWrite,
    voteBattle: requireFreshToken(refuseWith(409, 'alreadyVotedToday')),
    updateProfile: storeWrite,
  });

  await enqueueWrites(app, favouriteWrite, { operation: 'voteBattle', input: {} }, profileWrite);

  expect(storedOperations).toEqual(['toggleFavourite', 'updateProfile']);
  expect(getToastMessages(app)).toEqual(['Ya has votado hoy']);
});

test.each([401, 429, 500, 502])(
  'status %d keeps a write until a retry succeeds',
  async (status) => {
    const app = await startAsMember({ updateProfile: refuseWith(status, 'anyCode') });
    await enqueueWrites(app, profileWrite, favouriteWrite);
    await advanceTime(10 * MINUTE_MS);
    expect(countPendingWrites(app)).toBe(2);

    app.backend.responses.updateProfile = {};
    await advanceTime(MINUTE_MS);

    expect(countPendingWrites(app)).toBe(0);
  },
);

test.each([
  ['a captive portal page', 200, 'text/html', '<html>Wi-Fi</html>'],
  ['a gateway 404 page', 404, 'text/html', '<html>Not found</html>'],
  ['a truncated body', 200, 'application/json', '{"newAchie'],
])('%s keeps a write', async (_, status, contentType, data) => {
  const app = await startAsMember();
  const response = { status, data, headers: { 'content-type': contentType } };
  jest.spyOn(app.backend.httpClient, 'request').mockResolvedValue(response);

  await enqueueWrites(app, favouriteWrite);

  expect(countPendingWrites(app)).toBe(1);
});

test('a write is replayed with the time zone in which it was made', async () => {
  const app = await startAsMember();
  app.setOnline(false);
  await enqueueWrites(app, favouriteWrite);
  app.adapters.device.getTimeZone.mockReturnValue('Asia/Tokyo');

  app.setOnline(true);
  await advanceTime();

  expect(getWriteRequests(app)[0].headers['X-Time-Zone']).toBe('America/Mexico_City');
});

describe('with a write that is pending offline', () => {
  let app;

  beforeEach(async () => {
    app = await startAsMember();
    app.setOnline(false);
    await enqueueWrites(app, profileWrite);
  });

  test('nothing of member A is sent or stored after a sign-out and the sign-in of member B', async () => {
    await app.services.session.signOut();
    app.setOnline(true);

    await signInAs(app, 'member-b');

    expect(getSentInputs(app)).toEqual([]);
    expect([...app.adapters.storage.values].join()).not.toMatch(/member-a|Doom/);
  });

  test.each([
    [TEST_ACCOUNT_ID, [{ bio: 'Doom' }]],
    ['member-b', []],
  ])('after the session expires, the sign-in of %s sends %j', async (accountId, expectedInputs) => {
    await app.adapters.auth.signOut();
    app.setOnline(true);

    await signInAs(app, accountId);

    expect(getToastMessages(app)).toEqual(['Tu sesión ha caducado. Vuelve a entrar.']);
    expect(getSentInputs(app)).toEqual(expectedInputs);
  });

  test('a failed read of the queue does not delete it', async () => {
    jest.spyOn(app.adapters.storage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));

    await app.services.writeQueue.open(TEST_ACCOUNT_ID);

    expect(countPendingWrites(await app.restart())).toBe(1);
  });

  test('a write after a failed read of the queue keeps the stored writes', async () => {
    jest.spyOn(app.adapters.storage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await app.services.writeQueue.open(TEST_ACCOUNT_ID);

    await enqueueWrites(app, profileWrite);

    expect(countPendingWrites(await app.restart())).toBe(2);
  });

  test('a write that would make the queue unreadable on Android is refused with a message', async () => {
    await enqueueWrites(app, { ...favouriteWrite, preview: { name: 'ñ'.repeat(750_000) } });

    expect(countPendingWrites(app)).toBe(1);
    expect(getToastMessages(app)).toEqual([expect.stringContaining('demasiados sin enviar')]);
  });
});

test('a response that arrives after sign-out stores nothing', async () => {
  const app = await startAsMember({
    updateProfile: () => new Promise((resolve) => setTimeout(resolve, 3000, {})),
  });
  await enqueueWrites(app, profileWrite, favouriteWrite);

  await app.services.session.signOut();
  await advanceTime(MINUTE_MS);

  expect(getSentInputs(app)).toEqual([{ bio: 'Doom' }]);
  expect(app.adapters.storage.values.has('writeQueue')).toBe(false);
});

test('a full storage shows an error and the write is still sent', async () => {
  const app = await startAsMember();
  await advanceTime();
  jest.spyOn(app.adapters.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await enqueueWrites(app, profileWrite);

  expect(getSentInputs(app)).toEqual([{ bio: 'Doom' }]);
  expect(getToastMessages(app)).toEqual([expect.stringContaining('Libera algo de espacio')]);
});

test('a listener that throws neither repeats its write nor blocks the next', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await startAsMember();
  app.services.subscribeToWrites(() => {
    throw new Error('Listener failure');
  });

  await enqueueWrites(app, profileWrite, favouriteWrite);

  expect(getSentInputs(app)).toEqual([profileWrite.input, favouriteWrite.input]);
  expect(errorSpy).toHaveBeenCalledTimes(2);
  errorSpy.mockRestore();
});
