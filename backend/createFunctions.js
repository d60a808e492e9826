const { initializeApp } = require('firebase-admin/app');
const { onRequest } = require('firebase-functions/https');
const once = require('lodash/once');
const { createApp } = require('./app');
const { REGION } = require('./config/region');

/**
 * Returns the deployable functions. `createDependencies` runs on the first invocation, because
 * `secrets` are unavailable while a deployment loads this module.
 */
const createFunctions = ({ createDependencies, secrets = [] }) => {
  initializeApp();
  const getDependencies = once(createDependencies);
  const getApp = once(() => createApp(getDependencies()));
  const options = { region: REGION, secrets, memory: '512MiB', maxInstances: 20 };

  return {
    api: onRequest(options, (request, response) => getApp()(request, response)),
  };
};

module.exports = { createFunctions };
