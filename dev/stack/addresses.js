const { REGION } = require('../../backend/config/region');
const { emulators } = require('../../firebase.dev.json');

const PROJECT_ID = 'demo-estruendo';
const LOOPBACK_HOST = '127.0.0.1';

const DEV_PORTS = {
  functions: emulators.functions.port,
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  app: 8081,
  devServer: 8025,
};

const buildApiUrl = (host, functionsPort) =>
  `http://${host}:${functionsPort}/${PROJECT_ID}/${REGION}/api`;

module.exports = { PROJECT_ID, LOOPBACK_HOST, DEV_PORTS, buildApiUrl };
