const fs = require('node:fs/promises');
const path = require('node:path');
const mapValues = require('lodash/mapValues');
const devConfig = require('../../firebase.dev.json');
const { LOOPBACK_HOST } = require('./addresses');
const { getRootPath } = require('./paths');
const { getFreePorts } = require('./ports');

const writeJsonFile = async (filePath, value) => {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, JSON.stringify(value, null, 2));
};

// The CLI takes ports only from a file, so each run has its own copy of firebase.dev.json.
const buildFirebaseConfig = async (directory, { ports, listenHost, functionsDirectory }) => {
  const { websocket, ...internalPorts } = await getFreePorts([
    'websocket',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ]);
  const source = path.relative(
    directory,
    functionsDirectory ?? getRootPath(devConfig.functions.source),
  );
  return {
    functions: { ...devConfig.functions, source },
    firestore: mapValues(devConfig.firestore, (filePath) => getRootPath(filePath)),
    emulators: {
      ...devConfig.emulators,
      ...mapValues(internalPorts, (port) => ({ host: LOOPBACK_HOST, port })),
      auth: { host: listenHost, port: ports.auth },
      functions: { host: listenHost, port: ports.functions },
      // The app never opens Firestore, so it stays on loopback even for a phone.
      firestore: { host: LOOPBACK_HOST, port: ports.firestore, websocketPort: websocket },
    },
  };
};

/** Writes the Firebase CLI's configuration to `directory`. Resolves to the CLI's environment. */
const configureFirebaseCli = async ({ directory, temporaryDirectory, ...options }) => {
  const config = await buildFirebaseConfig(directory, options);
  await writeJsonFile(path.join(directory, 'firebase.json'), config);
  // A recent `motd.fetched` stops the CLI from downloading its message of the day.
  await writeJsonFile(path.join(directory, 'configstore', 'firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  return {
    // A private configstore also keeps the emulators away from the developer's Firebase login.
    XDG_CONFIG_HOME: directory,
    NO_UPDATE_NOTIFIER: '1',
    // The hub's locator file is named after the project, which concurrent runs share.
    TMPDIR: temporaryDirectory,
    // Otherwise function discovery takes a random port from 8000 to 9000, where ours are.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
};

module.exports = { configureFirebaseCli };
