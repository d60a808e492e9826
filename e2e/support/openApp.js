const assert = require('node:assert/strict');
const { after } = require('node:test');
const kebabCase = require('lodash/kebabCase');
const { getOutputPath } = require('../../dev/stack/paths');
const { createAppDriver } = require('./appDriver');
const { launchBrowser } = require('./browser');
require('./backend');

let browserPromise;
const appsByTest = new WeakMap();

after(async () => (await browserPromise)?.close());

const closeApps = async (testContext) => {
  const apps = appsByTest.get(testContext);
  const pageErrors = apps.flatMap((app) => app.pageErrors);
  for (const [index, app] of apps.entries()) {
    if (!testContext.passed || pageErrors.length > 0) {
      const path = getOutputPath('failures', `${kebabCase(testContext.name)}-${index + 1}.png`);
      await app.page.screenshot({ path });
      console.error([...app.pageErrors, ...app.consoleErrors, `Screenshot: ${path}`].join('\n'));
    }
    await app.close();
  }
  assert.deepEqual(pageErrors, []);
};

/** Opens an empty page that closes with the test. An uncaught error in it fails the test. */
const createTestApp = async (testContext, deviceOptions) => {
  browserPromise ??= launchBrowser();
  const app = await createAppDriver(await browserPromise, deviceOptions);
  if (!appsByTest.has(testContext)) {
    appsByTest.set(testContext, []);
    testContext.after(() => closeApps(testContext));
  }
  appsByTest.get(testContext).push(app);
  return app;
};

/** Starts the app at `path`, signed in as the optional `account`, after the optional `prepare(app)`. */
const openApp = async (testContext, { path, account, prepare, ...deviceOptions } = {}) => {
  const app = await createTestApp(testContext, deviceOptions);
  if (account) {
    await app.signIn(account);
  }
  await prepare?.(app);
  await app.start(path);
  return app;
};

module.exports = { createTestApp, openApp };
