const { chromium } = require('playwright-core');
const { LOOPBACK_HOST } = require('../../dev/stack/addresses');

const launchBrowser = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
    // Playwright's own handler would exit before the command has stopped the emulators.
    handleSIGINT: false,
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Phones do not snap glyphs to pixels, which changes where lines break.
      '--font-render-hinting=none',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  });

module.exports = { launchBrowser };
