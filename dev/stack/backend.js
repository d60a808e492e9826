const fs = require('node:fs');
const chokidar = require('chokidar');
const times = require('lodash/times');
const { startDevServer } = require('../server/devServer');
const { LOOPBACK_HOST, buildApiUrl } = require('./addresses');
const { addCleanup } = require('./command');
const { startEmulators } = require('./emulators');
const { getRootPath } = require('./paths');

// A browser opens six connections to a host.
const WARM_WORKER_COUNT = 6;

// The emulator gives each concurrent request its own worker process, which takes seconds to start.
const startWorkers = (ports) => {
  const url = `${buildApiUrl(LOOPBACK_HOST, ports.functions)}/getBandFilters`;
  const sendRequest = async () => (await fetch(url)).arrayBuffer();
  return Promise.allSettled(times(WARM_WORKER_COUNT, sendRequest));
};

// A git checkout can remove the file for a moment; its return reloads the emulator anyway.
const touchEntryPoint = () =>
  fs.utimes(getRootPath('dev/backend/index.js'), new Date(), new Date(), () => {});

// The emulator watches only dev/backend, and reloads when a file there gets a new timestamp.
const watchBackendSource = () => {
  const ignored = ['node_modules', 'test'].map((name) => getRootPath('backend', name));
  const watcher = chokidar
    .watch(getRootPath('backend'), { ignored, ignoreInitial: true })
    .on('all', touchEntryPoint);
  addCleanup(() => watcher.close());
};

/** Starts the dev server and the three emulators, until the command exits. */
const startBackend = async ({ ports, listenHost, publicHost, dataDirectory, onMessage }) => {
  const devServer = await startDevServer({
    port: ports.devServer,
    listenHost,
    publicHost,
    onMessage,
  });
  addCleanup(devServer.close);
  process.env.NEWS_FEED_URL ||= devServer.feedUrl;
  process.env.SMTP_URL = devServer.smtpUrl;
  await startEmulators({ ports, listenHost, dataDirectory });
  watchBackendSource();
};

module.exports = { startBackend, startWorkers };
