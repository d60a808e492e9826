const { SEED_DATA } = require('../../backend/data');
const { getCollection, readDocument } = require('../../backend/models/database');
const { loadSeedData } = require('../../backend/services/catalogue/seedData');
const { storeSampleCatalogue } = require('./sampleCatalogue');
const { createTestLogins } = require('./testLogins');

/** Runs `load` unless this database records that the step called `name` has finished. */
const loadOnce = async (name, load, now) => {
  const marker = getCollection('sampleData').doc(name);
  if (!(await readDocument(marker))) {
    await load(now);
    await marker.set({ loadedAt: now.toISOString() });
  }
};

const loadSampleData = (now) =>
  Promise.all([
    loadSeedData(SEED_DATA, now),
    loadOnce('catalogue', storeSampleCatalogue, now),
    loadOnce('testLogins', createTestLogins, now),
  ]);

module.exports = { loadSampleData };
