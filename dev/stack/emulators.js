const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const readline = require('node:readline');
const { stripVTControlCharacters } = require('node:util');
const { execa } = require('execa');
const { LOOPBACK_HOST, PROJECT_ID } = require('./addresses');
const { CommandError, addCleanup, failCommand, stopOnExit } = require('./command');
const { configureFirebaseCli } = require('./emulatorConfig');
const { getOutputPath } = require('./paths');
const { getFreePorts } = require('./ports');
const { assertEmulatorsAreInstalled } = require('./prerequisites');

const ROUTINE_LINE_PATTERNS = [
  /^\s*$/,
  /^[┌│├└]/,
  /^[i✔+] {2}(\S+: |Automatically exporting|Found running|Exporting data|Creating export|Export complete)/,
  /Functions emulator in debug mode|Debugger listening|docs\/inspector|Starting inspector/,
  /Emulator (Hub|UI)|Other reserved ports|Issues\? Report them/,
  /Java version < 21|requested "node" version|not currently authenticated|override detected/,
  /outdated version of firebase-functions|breaking changes when you upgrade/,
  /exited upon receiving signal: SIGINT/,
  /"severity":"(DEBUG|INFO)"/,
];

const createDirectoryUntilExit = (prefix) => {
  fs.mkdirSync(path.dirname(prefix), { recursive: true });
  const directory = fs.mkdtempSync(prefix);
  addCleanup(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
};

/** Logs the CLI's output, prints what is not routine, and resolves when the emulators are ready. */
const followOutput = (subprocess) =>
  new Promise((resolve, reject) => {
    const logName = `${path.basename(process.argv[1], '.js')}-emulators.log`;
    subprocess.all.pipe(fs.createWriteStream(getOutputPath(logName)));
    readline.createInterface({ input: subprocess.all }).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      if (!ROUTINE_LINE_PATTERNS.some((pattern) => pattern.test(line))) {
        console.error(rawLine);
      }
      if (line.includes('All emulators ready')) {
        resolve();
      } else if (line.includes('Failed to load function definition')) {
        reject(new CommandError('The Functions emulator could not load the functions.'));
      }
    });
  });

/** Returns the variables that point the Admin SDK at the emulators on `ports`. */
const buildEmulatorEnvironment = (ports) => ({
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});

/**
 * Starts Auth, Firestore and, if `ports.functions` is set, Functions, until the command exits, and
 * points this process and its subprocesses at them. `dataDirectory` keeps the data between runs.
 * With `ports.inspector`, one worker process runs every function, one call at a time.
 * `functionsDirectory` replaces dev/backend as the functions' source.
 */
const startEmulators = async ({
  ports,
  listenHost = LOOPBACK_HOST,
  dataDirectory,
  functionsDirectory,
}) => {
  assertEmulatorsAreInstalled();
  console.error('Starting the Firebase emulators…');
  Object.assign(process.env, buildEmulatorEnvironment(ports));
  const directory = createDirectoryUntilExit(getOutputPath('emulators-'));
  // Not in .output: it holds Unix sockets, whose paths are limited to about 100 bytes.
  const temporaryDirectory = createDirectoryUntilExit(path.join(os.tmpdir(), 'estruendo-'));
  const env = await configureFirebaseCli({
    directory,
    temporaryDirectory,
    ports,
    listenHost,
    functionsDirectory,
  });
  const emulatorNames = ['auth', 'firestore', 'functions'].filter((name) => ports[name]);
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const inspectArguments = ports.inspector ? ['--inspect-functions', String(ports.inspector)] : [];

  // A second signal makes the CLI exit without exporting, so it is detached from the terminal's.
  const subprocess = execa(
    'firebase',
    [
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--only',
      emulatorNames.join(),
      ...dataArguments,
      ...inspectArguments,
    ],
    {
      cwd: directory,
      env,
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );
  stopOnExit(subprocess, 'SIGINT').then(({ exitCode, signal }) =>
    failCommand(new CommandError(`The Firebase emulators exited with ${exitCode ?? signal}.`)),
  );
  await followOutput(subprocess);
  if (dataDirectory) {
    addCleanup(() => console.error('Saving the data and stopping the emulators…'));
  }
};

/** Starts Auth and Firestore on free ports, unless the environment names running emulators. */
const ensureEmulators = async () => {
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    process.env.METADATA_SERVER_DETECTION = 'none';
    return;
  }
  await startEmulators({ ports: await getFreePorts(['auth', 'firestore']) });
};

module.exports = {
  createDirectoryUntilExit,
  buildEmulatorEnvironment,
  startEmulators,
  ensureEmulators,
};
