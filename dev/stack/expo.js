const { execa } = require('execa');
const { stopOnExit } = require('./command');
const { getRootPath } = require('./paths');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, `expo start` downloads React Native DevTools even when offline.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI in the workspace `projectDirectory`. `options` are those of execa. */
const runExpo = (projectDirectory, expoArguments, { env, ...options } = {}) =>
  stopOnExit(
    execa('expo', expoArguments, {
      cwd: getRootPath(projectDirectory),
      preferLocal: true,
      env: { ...EXPO_ENVIRONMENT, ...env },
      ...options,
    }),
  );

module.exports = { runExpo };
