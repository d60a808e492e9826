// Loads the bands, videos and trivia questions of backend/data. It is safe to repeat.
const { initializeApp } = require('firebase-admin/app');
const { getRequiredSetting } = require('../config/settings');
const { SEED_DATA } = require('../data');
const { loadSeedData } = require('../services/catalogue/seedData');

const seedProject = async () => {
  const projectId = getRequiredSetting('GOOGLE_CLOUD_PROJECT');
  initializeApp({ projectId });
  const { bandCount, videoCount, questionCount } = await loadSeedData(SEED_DATA, new Date());
  console.log(
    `Added ${bandCount} bands, ${videoCount} videos and ${questionCount} questions to ${projectId}.`,
  );
};

seedProject().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
