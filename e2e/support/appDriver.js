const { setTimeout: sleep } = require('node:timers/promises');
const { getAuth } = require('firebase-admin/auth');
const { interceptNetwork } = require('./network');
const pageScripts = require('./pageScripts');
const { APP_URL, PORTS } = require('./stackAddresses');
const { waitUntil } = require('./waitUntil');

// A screen sends its requests shortly after it renders, so one idle moment proves nothing.
const IDLE_PERIOD_MS = 300;

const collectErrors = (page, network) => {
  const pageErrors = [];
  const consoleErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
  page.on('console', (message) => {
    const { url } = message.location();
    if (['warning', 'error'].includes(message.type()) && !network.isExpectedFailure(url)) {
      consoleErrors.push(`${message.text()} (${url})`);
    }
  });
  return { pageErrors, consoleErrors };
};

/** Opens an empty phone-sized page with its own storage. docs/development.md lists the methods. */
const createAppDriver = async (
  browser,
  {
    colorScheme = 'dark',
    fontScale = 1,
    width = 390,
    height = 844,
    deviceScaleFactor = 1,
    timeZone = 'Europe/Madrid',
    preferences,
  },
) => {
  const context = await browser.newContext({
    viewport: { width, height },
    // Without isMobile, Chromium ignores the text-size-adjust that simulates fontScale.
    isMobile: true,
    hasTouch: true,
    locale: 'es-ES',
    timezoneId: timeZone,
    colorScheme,
    deviceScaleFactor,
  });
  await context.addInitScript(pageScripts.initializePage, { ports: PORTS, preferences });
  const network = await interceptNetwork(context);
  const page = await context.newPage();
  const isLoaded = () => page.url().startsWith(APP_URL);

  const start = async (path = '/') => {
    const url = new URL(path, APP_URL);
    if (fontScale !== 1) {
      url.searchParams.set('fontScale', fontScale);
    }
    // Otherwise the previous page can start a request during the load, and it never ends.
    await page.goto('about:blank');
    await page.goto(url.href, { waitUntil: 'domcontentloaded' });
    await page.waitForFunction(pageScripts.isAppRendered);
  };

  const setOnline = async (isOnline) => {
    network.setOnline(isOnline);
    if (!isLoaded()) {
      // A static file gives access to the origin's storage without starting the app.
      await page.goto(`${APP_URL}/metadata.json`);
    }
    await page.evaluate(pageScripts.setNavigatorOnline, isOnline);
  };

  const signIn = async ({ user }) => {
    if (!isLoaded()) {
      await start();
    }
    await page.evaluate(
      pageScripts.signInWithCustomToken,
      await getAuth().createCustomToken(user.id),
    );
  };

  const waitForIdle = () =>
    waitUntil(async () => {
      await waitUntil(network.isIdle);
      const requestCount = network.getRequestCount();
      await page.waitForFunction(pageScripts.areAssetsLoaded);
      await sleep(IDLE_PERIOD_MS);
      const areAssetsLoaded = await page.evaluate(pageScripts.areAssetsLoaded);
      return areAssetsLoaded && network.getRequestCount() === requestCount;
    });

  return {
    page,
    start,
    restart: (path = page.url()) => start(path),
    signIn,
    waitForIdle,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    close: () => context.close(),
    ...network.controls,
    ...collectErrors(page, network),
  };
};

module.exports = { createAppDriver };
