const which = require('which');
const { CommandError } = require('./command');

/** Returns the path of the first of `names` that is on PATH, or throws `errorMessage`. */
const findExecutable = (names, errorMessage) => {
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new CommandError(errorMessage);
  }
  return executablePath;
};

const assertEmulatorsAreInstalled = () => {
  findExecutable(
    ['java'],
    'Java is not on PATH. The Firestore emulator needs it: install a JDK (https://adoptium.net).',
  );
  findExecutable(
    ['firebase'],
    'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
  );
};

// The headless shell opens a page about three times as fast as the full browser.
const findChromium = () =>
  findExecutable(
    process.env.CHROMIUM_PATH
      ? [process.env.CHROMIUM_PATH]
      : ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'],
    'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
  );

module.exports = { assertEmulatorsAreInstalled, findChromium };
