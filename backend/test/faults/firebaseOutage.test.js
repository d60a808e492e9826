const assert = require('node:assert/strict');
const { after, afterEach, before, mock, test } = require('node:test');
const { getAuth } = require('firebase-admin/auth');
const logger = require('firebase-functions/logger');
const { createApp } = require('../../app');
const { REQUEST_TIMEOUT_MS } = require('../../config/timeouts');
const {
  createAccountDependencies,
  createBearerClient,
  createUniqueEmail,
  formatOutcome,
  requestCode,
} = require('../accounts/support');
const { createApiClient } = require('../support/apiClient');
const { serveApp } = require('../support/serveApp');
const { createTestAccount } = require('../support/testAccounts');
const { clearTestDatabase, connectTestDatabase } = require('../support/testDatabase');
const { TEST_NOW, createTestBand } = require('../support/testRecords');
const { startTcpProxy } = require('./tcpProxy');

const OUTAGE_REQUEST_TIMEOUT_MS = 1000;

const dependencies = {
  ...createAccountDependencies(),
  getNow: () => TEST_NOW,
  getClientIp: (request) => request.ip,
};
const proxies = {};
let server;
const getBaseUrl = () => server.baseUrl;
const api = { dependencies, getBaseUrl, guest: createApiClient(getBaseUrl) };

mock.method(logger, 'error', () => {});

const startOutage = (proxy, mode) => {
  proxy.setMode(mode);
  dependencies.requestTimeoutMs = OUTAGE_REQUEST_TIMEOUT_MS;
};

const endOutage = () => {
  Object.values(proxies).forEach((proxy) => proxy.setMode('forward'));
  dependencies.requestTimeoutMs = REQUEST_TIMEOUT_MS;
};

const signInAsMember = async () => createBearerClient(api, (await createTestAccount()).idToken);

const createAuthError = (code, message) => Object.assign(new Error(message), { code });

before(async () => {
  proxies.firestore = await startTcpProxy(process.env.FIRESTORE_EMULATOR_HOST);
  proxies.auth = await startTcpProxy(process.env.FIREBASE_AUTH_EMULATOR_HOST);
  process.env.FIRESTORE_EMULATOR_HOST = proxies.firestore.host;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = proxies.auth.host;
  connectTestDatabase();
  server = await serveApp(createApp(dependencies));
});

afterEach(endOutage);

after(() => {
  server.close();
  return clearTestDatabase();
});

for (const mode of ['disconnect', 'stall']) {
  test(`getBand returns 503 during a Firestore ${mode}, and 200 after it`, async () => {
    const { id } = await createTestBand();

    startOutage(proxies.firestore, mode);
    const { status, body } = await api.guest.request('getBand', { id });
    endOutage();

    assert.equal(status, 503);
    assert.deepEqual(body.error, {
      code: 'unavailable',
      message: 'A backend service did not respond; retry the request',
      fieldErrors: {},
    });
    assert.equal((await api.guest.call('getBand', { id })).name, 'Yunque Negro');
  });

  test(`getProfile returns 503 during an Auth ${mode}, and 200 after it`, async () => {
    const member = await signInAsMember();

    startOutage(proxies.auth, mode);
    const response = await member.request('getProfile');
    endOutage();

    assert.equal(formatOutcome(response), '503 unavailable');
    assert.equal(formatOutcome(await member.request('getProfile')), '200');
  });
}

test('a write that timed out in its access check is not applied once Firestore is back', async () => {
  const member = await signInAsMember();

  startOutage(proxies.firestore, 'stall');
  await member.request('updateProfile', { bio: 'Antigua' });
  endOutage();
  await member.call('updateProfile', { displayName: 'Nuria' });

  assert.equal((await member.call('getProfile')).bio, '');
});

test('a member lists events during an Auth outage', async () => {
  const member = await signInAsMember();

  proxies.auth.setMode('disconnect');

  assert.equal(formatOutcome(await member.request('listEvents')), '200');
});

// The emulator's tokens are unsigned, so the Admin SDK downloads the keys only in production.
for (const message of [
  'Error while making request: socket hang up. Error code: ECONNRESET',
  'Error fetching public keys for Google certs: Service Unavailable',
]) {
  test(`getProfile returns 500, not 401, for "${message}"`, async (context) => {
    const member = await signInAsMember();
    const error = createAuthError('auth/argument-error', message);
    context.mock.method(getAuth(), 'verifyIdToken', () => Promise.reject(error));

    assert.equal(formatOutcome(await member.request('getProfile')), '500 internal');
  });
}

test('a correct sign-in code stays valid when Auth fails to issue its token', async (context) => {
  const email = createUniqueEmail();
  const input = { email, code: await requestCode(api, email) };
  const error = createAuthError('app/network-error', 'socket hang up');
  context.mock.method(getAuth(), 'createCustomToken', () => Promise.reject(error), { times: 1 });

  assert.equal(
    formatOutcome(await api.guest.request('verifySignInCode', input)),
    '503 unavailable',
  );
  assert.equal(formatOutcome(await api.guest.request('verifySignInCode', input)), '200');
});
