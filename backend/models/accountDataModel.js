// A member's documents in every collection, for export and deletion.
const { getFirestore, Timestamp } = require('firebase-admin/firestore');
const mapValues = require('lodash/mapValues');
const { clearFieldWhere, deleteWhere } = require('./bulkWrites');
const { getCollection, readQuery } = require('./database');
const { getUserReference } = require('./userModel');

// Top-level documents that are deleted with the member whose id is in this field.
const OWNER_FIELD_BY_COLLECTION = { images: 'ownerId', aiReports: 'userId' };

// Top-level documents that stay, with null instead of the member's id in this field.
const REFERENCE_FIELD_BY_COLLECTION = {
  bands: 'createdBy',
  releaseAlerts: 'createdBy',
  // A job without its cursor restarts, and the inboxes drop what they already have.
  notificationJobs: 'lastUserId',
};

const toJsonValue = (value) => {
  if (value instanceof Timestamp) {
    return value.toDate().toISOString();
  }
  return Buffer.isBuffer(value) ? value.toString('base64') : value;
};

/** Returns `{ [collectionName]: documents }`, with bytes as base64. */
const readAccountDocuments = async (userId) => {
  const subcollections = await getUserReference(userId).listCollections();
  const queryEntries = [
    ...subcollections.map((collection) => [collection.id, collection]),
    ...Object.entries(OWNER_FIELD_BY_COLLECTION).map(([name, field]) => [
      name,
      getCollection(name).where(field, '==', userId),
    ]),
  ];
  const readEntry = async ([name, query]) => [
    name,
    (await readQuery(query)).map((document) => mapValues(document, toJsonValue)),
  ];
  return Object.fromEntries(await Promise.all(queryEntries.map(readEntry)));
};

const deleteSubcollections = async (userId) => {
  const subcollections = await getUserReference(userId).listCollections();
  await getFirestore().recursiveDelete(getUserReference(userId));
  return subcollections.length;
};

/** Returns whether any document still belonged or referred to the member. */
const deleteAccountDocuments = async (userId) => {
  const matchCounts = await Promise.all([
    deleteSubcollections(userId),
    ...Object.entries(OWNER_FIELD_BY_COLLECTION).map(([name, field]) =>
      deleteWhere(getCollection(name), field, userId),
    ),
    ...Object.entries(REFERENCE_FIELD_BY_COLLECTION).map(([name, field]) =>
      clearFieldWhere(getCollection(name), field, userId),
    ),
  ]);
  return matchCounts.some((matchCount) => matchCount > 0);
};

module.exports = { readAccountDocuments, deleteAccountDocuments };
