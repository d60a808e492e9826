// The stack is the three emulators, the dev server and the exported app, all on free ports.
const fs = require('node:fs');
const { LOOPBACK_HOST } = require('../../dev/stack/addresses');
const { startBackend } = require('../../dev/stack/backend');
const { addCleanup } = require('../../dev/stack/command');
const { buildEmulatorEnvironment } = require('../../dev/stack/emulators');
const { getOutputPath } = require('../../dev/stack/paths');
const { getFreePorts } = require('../../dev/stack/ports');
const { findChromium } = require('../../dev/stack/prerequisites');
const { exportWebApp, serveWebApp } = require('./webApp');

const RECORD_PATH = getOutputPath('e2e-stack.json');
// `inspector` selects a single worker, so that no request waits for a process to start.
const PORT_NAMES = ['functions', 'inspector', 'auth', 'firestore', 'app', 'devServer'];

/** Resolves to the ports of a new stack, which runs until the command exits. */
const startStack = async () => {
  // Tests use the sample blog and the fake AI client, whatever the developer's shell sets.
  delete process.env.NEWS_FEED_URL;
  delete process.env.AI_BASE_URL;
  const ports = await getFreePorts(PORT_NAMES);
  await serveWebApp(ports.app);
  await startBackend({ ports });
  return ports;
};

/** Lets other commands reuse the stack on `ports` until this command exits. */
const recordStack = (ports) => {
  fs.writeFileSync(RECORD_PATH, JSON.stringify({ processId: process.pid, ports }));
  addCleanup(() => fs.rmSync(RECORD_PATH, { force: true }));
};

/** Resolves to the ports of the recorded stack, or to null unless it answers. */
const findRunningStack = async () => {
  try {
    const { ports } = JSON.parse(fs.readFileSync(RECORD_PATH, 'utf8'));
    const response = await fetch(`http://${LOOPBACK_HOST}:${ports.devServer}/mail`, {
      method: 'HEAD',
    });
    return response.ok ? ports : null;
  } catch {
    return null;
  }
};

/** Points this process and its subprocesses at a stack that serves the app's current source. */
const ensureStack = async () => {
  process.env.CHROMIUM_PATH = findChromium();
  const runningPorts = await findRunningStack();
  const [ports] = await Promise.all([runningPorts ?? startStack(), exportWebApp()]);
  Object.assign(process.env, buildEmulatorEnvironment(ports), { E2E_PORTS: JSON.stringify(ports) });
};

module.exports = { startStack, recordStack, findRunningStack, ensureStack };
