const { ExecaError } = require('execa');

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/** A failure whose message says all that the developer needs, printed without a stack trace. */
class CommandError extends Error {}

const cleanups = [];
let isExiting = false;

/** Registers `cleanup` to run before the command exits. Cleanups run in reverse order. */
const addCleanup = (cleanup) => cleanups.push(cleanup);

const exitCommand = async (exitCode) => {
  // One Ctrl-C arrives twice: from the terminal and from npm.
  if (isExiting) {
    return;
  }
  isExiting = true;
  while (cleanups.length > 0) {
    await Promise.resolve().then(cleanups.pop()).catch(console.error);
  }
  process.exit(exitCode);
};

const failCommand = (error) => {
  if (!isExiting) {
    const isExpected = error instanceof CommandError || error instanceof ExecaError;
    console.error(isExpected ? error.message : error);
  }
  return exitCommand(1);
};

/** Runs `main` as the body of a script. However it ends, the cleanups run and the process exits. */
const runCommand = (main, { interruptedExitCode = INTERRUPTED_EXIT_CODE } = {}) => {
  for (const signal of SHUTDOWN_SIGNALS) {
    process.on(signal, () => exitCommand(interruptedExitCode));
  }
  process.on('uncaughtException', failCommand);
  main().then(() => exitCommand(process.exitCode), failCommand);
};

/** Returns `subprocess`, an execa subprocess that now receives `signal` when the command exits. */
const stopOnExit = (subprocess, signal = 'SIGTERM') => {
  addCleanup(() => {
    subprocess.kill(signal);
    return Promise.allSettled([subprocess]);
  });
  return subprocess;
};

module.exports = { CommandError, addCleanup, failCommand, runCommand, stopOnExit };
