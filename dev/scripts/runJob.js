const { initializeApp } = require('firebase-admin/app');
const { finishAccountDeletions } = require('../../backend/jobs/finishAccountDeletions');
const { refreshNews } = require('../../backend/jobs/refreshNews');
const { createDependencies } = require('../backend/createDependencies');

const JOBS = { finishAccountDeletions, refreshNews };

initializeApp();
JOBS[process.argv[2]](createDependencies());
