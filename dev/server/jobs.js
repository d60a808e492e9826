const { DAY_MS, MINUTE_MS } = require('@estruendo/common/durations');
const { execaNode } = require('execa');
const express = require('express');
const { getRootPath } = require('../stack/paths');

// The Functions emulator never fires the schedules of backend/createFunctions.js.
const JOB_INTERVALS_MS = new Map([
  ['refreshNews', 15 * MINUTE_MS],
  ['finishAccountDeletions', DAY_MS],
]);

// Each run is a new process, so it uses the backend's current source.
const runJob = (jobName) =>
  execaNode(getRootPath('dev/scripts/runJob.js'), [jobName], { stderr: 'inherit', ipc: false });

/** Runs every job now and then on its interval. Resolves when the first runs have finished. */
const scheduleJobs = () =>
  Promise.all(
    [...JOB_INTERVALS_MS].map(([jobName, intervalMs]) => {
      const runScheduledJob = () =>
        runJob(jobName).catch(() => console.error(`The job ${jobName} failed.`));
      setInterval(runScheduledJob, intervalMs);
      return runScheduledJob();
    }),
  );

const createJobRouter = () =>
  express.Router().post('/jobs/:jobName', async (request, response) => {
    const { jobName } = request.params;
    if (!JOB_INTERVALS_MS.has(jobName)) {
      const message = `jobName must be one of ${[...JOB_INTERVALS_MS.keys()].join(', ')}`;
      return response.status(404).json({ error: { code: 'notFound', message } });
    }
    await runJob(jobName);
    return response.json({ jobName });
  });

module.exports = { scheduleJobs, createJobRouter };
