const { initializeApp } = require('firebase-admin/app');
const { onDocumentCreated } = require('firebase-functions/firestore');
const { onRequest } = require('firebase-functions/https');
const { onSchedule } = require('firebase-functions/scheduler');
const memoize = require('lodash/memoize');
const { createApp } = require('./app');
const { REGION } = require('./config/region');
const { API_FUNCTION_TIMEOUT_SECONDS } = require('./config/timeouts');
const { finishAccountDeletions } = require('./jobs/finishAccountDeletions');
const { refreshNews } = require('./jobs/refreshNews');
const { sendNotifications } = require('./jobs/sendNotifications');

// The concurrent requests share the memory, and a 50 megapixel upload decodes to 200 MB.
const API_LIMITS = {
  memory: '1GiB',
  concurrency: 80,
  maxInstances: 20,
  timeoutSeconds: API_FUNCTION_TIMEOUT_SECONDS,
};
const JOB_LIMITS = { memory: '512MiB', concurrency: 4, maxInstances: 5, timeoutSeconds: 540 };

/**
 * Returns the deployable functions. `createDependencies` runs on the first invocation, because
 * `secrets` are unavailable while a deployment loads this module.
 */
const createFunctions = ({ createDependencies, secrets = [] }) => {
  initializeApp();
  const getDependencies = memoize(createDependencies);
  const getApp = memoize(() => createApp(getDependencies()));
  const apiOptions = { ...API_LIMITS, region: REGION, secrets };
  const jobOptions = { ...JOB_LIMITS, region: REGION, secrets };

  return {
    api: onRequest(apiOptions, (request, response) => getApp()(request, response)),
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
