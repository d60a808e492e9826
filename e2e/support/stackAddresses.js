const assert = require('node:assert/strict');
const { LOOPBACK_HOST, buildApiUrl } = require('../../dev/stack/addresses');

assert.ok(process.env.E2E_PORTS, 'Run the acceptance tests with npm run test:e2e');

const PORTS = JSON.parse(process.env.E2E_PORTS);

module.exports = {
  PORTS,
  API_URL: buildApiUrl(LOOPBACK_HOST, PORTS.functions),
  APP_URL: `http://${LOOPBACK_HOST}:${PORTS.app}`,
  AUTH_URL: `http://${LOOPBACK_HOST}:${PORTS.auth}`,
  DEV_SERVER_URL: `http://${LOOPBACK_HOST}:${PORTS.devServer}`,
  FIRESTORE_URL: `http://${LOOPBACK_HOST}:${PORTS.firestore}`,
};
