const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const { LOOPBACK_HOST } = require('../../dev/stack/addresses');
const { runExpo } = require('../../dev/stack/expo');
const { getOutputPath, getRootPath } = require('../../dev/stack/paths');

const WEB_DIRECTORY = getOutputPath('web');
const SOURCE_TIME_PATH = path.join(WEB_DIRECTORY, 'source-time.txt');
const SOURCE_PATHS = ['frontend', 'dev/frontend', 'backend/common', 'package-lock.json'];

const getLatestChangeTime = (sourcePath) => {
  const stats = fs.statSync(sourcePath);
  const childTimes = (stats.isDirectory() ? fs.readdirSync(sourcePath) : [])
    .filter((name) => !['.expo', 'node_modules', 'test'].includes(name))
    .map((name) => getLatestChangeTime(path.join(sourcePath, name)));
  return Math.max(stats.ctimeMs, ...childTimes);
};

/** Exports dev/frontend for the browser, unless no source has changed since the last export. */
const exportWebApp = async () => {
  const sourceTime = SOURCE_PATHS.map((name) => getLatestChangeTime(getRootPath(name))).join();
  if (fs.existsSync(SOURCE_TIME_PATH) && fs.readFileSync(SOURCE_TIME_PATH, 'utf8') === sourceTime) {
    return;
  }
  console.error('Exporting the app for the browser…');
  await runExpo('dev/frontend', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    WEB_DIRECTORY,
  ]);
  fs.writeFileSync(SOURCE_TIME_PATH, sourceTime);
};

const serveWebApp = (port) => {
  const server = express()
    .use(express.static(WEB_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: WEB_DIRECTORY }))
    .listen(port, LOOPBACK_HOST);
  return once(server, 'listening');
};

module.exports = { exportWebApp, serveWebApp };
