const { after, before, beforeEach } = require('node:test');
const { createApp } = require('../../app');
const { createApiClient } = require('./apiClient');
const { serveApp } = require('./serveApp');
const { createTestAccount } = require('./testAccounts');
const {
  assertQueriesAreIndexed,
  clearTestDatabase,
  connectTestDatabase,
} = require('./testDatabase');
const { TEST_NOW } = require('./testRecords');

/**
 * Serves the API in-process for one test file. Each test starts with an empty database, the clock
 * at TEST_NOW and new `api.dependencies`, to which `createDependencies()` adds the file's fakes.
 */
const setUpTestApi = (createDependencies = () => ({})) => {
  let server;
  let app;
  let now;
  const getBaseUrl = () => server.baseUrl;

  const signInAsMember = async (userFields) => {
    const { user, idToken } = await createTestAccount(userFields);
    return {
      user,
      idToken,
      ...createApiClient(getBaseUrl, { Authorization: `Bearer ${idToken}` }),
    };
  };

  const api = {
    getBaseUrl,
    guest: createApiClient(getBaseUrl),
    signInAsMember,
    signInAsEditor: () => signInAsMember({ role: 'editor' }),
    setNow: (instant) => {
      now = new Date(instant);
    },
  };

  before(async () => {
    connectTestDatabase();
    server = await serveApp((request, response) => app(request, response));
  });

  beforeEach(async () => {
    await clearTestDatabase();
    api.setNow(TEST_NOW);
    api.dependencies = {
      getNow: () => now,
      getClientIp: (request) => request.ip,
      ...createDependencies(),
    };
    app = createApp(api.dependencies);
  });

  after(async () => {
    server.close();
    await assertQueriesAreIndexed();
    await clearTestDatabase();
  });

  return api;
};

module.exports = { setUpTestApi };
