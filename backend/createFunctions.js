const { initializeApp } = require('firebase-admin/app');
const { onDocumentCreated } = require('firebase-functions/firestore');
const { onRequest } = require('firebase-functions/https');
const { onSchedule } = require('firebase-functions/scheduler');
const memoize = require('lodash/memoize');
const { createApp } = require('./app');
const { REGION } = require('./config/region');
const { finishAccountDeletions } = require('./jobs/finishAccountDeletions');
const { refreshNews } = require('./jobs/refreshNews');
const { sendNotifications } = require('./jobs/sendNotifications');

/**
 * Returns the deployable functions. `createDependencies` runs on the first invocation, because
 * `secrets` are unavailable while a deployment loads this module.
 */
const createFunctions = ({ createDependencies, secrets = [] }) => {
  initializeApp();
  const getDependencies = memoize(createDependencies);
  const getApp = memoize(() => createApp(getDependencies()));
  const options = { region: REGION, secrets, memory: '512MiB', maxInstances: 20 };
  const jobOptions = { ...options, timeoutSeconds: 540 };

  return {
    api: onRequest(options, (request, response) => getApp()(request, response)),
    refreshNews: onSchedule({ ...jobOptions, schedule: 'every 15 minutes' }, () =>
      refreshNews(getDependencies()),
    ),
    finishAccountDeletions: onSchedule({ ...jobOptions, schedule: 'every day 04:00' }, () =>
      finishAccountDeletions(getDependencies()),
    ),
    sendNotifications: onDocumentCreated(
      { ...jobOptions, document: 'notificationJobs/{jobId}', retry: true },
      (event) => sendNotifications(event.params.jobId, getDependencies()),
    ),
  };
};

module.exports = { createFunctions };
