const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { mock } = require('node:test');
const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { indexes } = require('../../firestore.indexes.json');
const { retryClosedTransactions } = require('./retryClosedTransactions');

// Each process has its own Firestore project, so test files run in parallel on one emulator.
const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
const emulatorUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
const databasePath = `projects/${projectId}/databases/(default)`;

const connectTestDatabase = () => {
  assert.ok(process.env.FIRESTORE_EMULATOR_HOST, 'Run the backend tests with npm run test:backend');
  initializeApp({ projectId: 'demo-estruendo' });
  getFirestore().settings({ projectId });
  retryClosedTransactions(getFirestore());
};

const clearTestDatabase = () =>
  fetch(`${emulatorUrl}/${databasePath}/documents`, { method: 'DELETE' });

/** Resolves to the number of documents that Firestore returns while `operation` runs. */
const countReads = async (operation) => {
  const snapshotSpy = mock.method(getFirestore(), 'snapshot_');
  try {
    await operation();
    return snapshotSpy.mock.callCount();
  } finally {
    snapshotSpy.mock.restore();
  }
};

const describeIndex = (collectionGroup, { queryScope, fields }) => {
  const fieldDescriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldDescriptions.join(', ')}`;
};

/** The emulator runs a query without its composite index; production refuses it. */
const assertQueriesAreIndexed = async () => {
  const response = await fetch(
    `${emulatorUrl}/projects/${projectId}:indexUsage?database=${databasePath}`,
  );
  assert.equal(response.status, 200);
  const { reports = [] } = await response.json();
  const declaredIndexes = indexes.map((index) => describeIndex(index.collectionGroup, index));
  const missingIndexes = reports
    .map(({ index }) => index)
    .filter(({ fields }) => fields.filter(({ fieldPath }) => fieldPath !== '__name__').length > 1)
    .map((index) => describeIndex(/collectionGroups\/([^/]+)/.exec(index.name)[1], index))
    .filter((description) => !declaredIndexes.includes(description));
  assert.deepEqual(
    missingIndexes,
    [],
    `firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`,
  );
};

module.exports = { connectTestDatabase, clearTestDatabase, countReads, assertQueriesAreIndexed };
