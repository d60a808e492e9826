const { getFirestore } = require('firebase-admin/firestore');
const chunk = require('lodash/chunk');

// Firestore limits `in` and `array-contains-any` filters to 30 values.
const MAX_DISJUNCTION_COUNT = 30;
// Firestore refuses a filter on a longer value.
const MAX_QUERY_VALUE_BYTES = 1500;

const getCollection = (path) => getFirestore().collection(path);

/** Returns a subcollection of `users/{userId}`, where all that a member owns is stored. */
const getUserCollection = (userId, name) => getCollection('users').doc(userId).collection(name);

/** Runs `operation(transaction)`. It may run more than once, and must read before it writes. */
const runTransaction = (operation) => getFirestore().runTransaction(operation);

/** Commits the writes that `addWrites(batch)` adds, all or none. */
const commitBatch = async (addWrites) => {
  const batch = getFirestore().batch();
  addWrites(batch);
  await batch.commit();
};

const toDocument = (snapshot) => (snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null);

/** Returns the document with its `id`, or null. `transaction` is optional in every read. */
const readDocument = async (reference, transaction) =>
  toDocument(await (transaction ? transaction.get(reference) : reference.get()));

const readQuery = async (query, transaction) => {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(toDocument);
};

/** Returns the documents that exist, in the order of `ids`. */
const readDocumentsById = async (collection, ids, transaction) => {
  if (ids.length === 0) {
    return [];
  }
  const references = ids.map((id) => collection.doc(id));
  const snapshots = await (transaction ?? getFirestore()).getAll(...references);
  return snapshots.map(toDocument).filter(Boolean);
};

/** Splits the distinct `values` into arrays that each fit one `in` or `array-contains-any` filter. */
const splitDisjunctions = (values) => chunk([...new Set(values)], MAX_DISJUNCTION_COUNT);

/** Returns the documents of `query` whose `field` is one of any number of string `values`. */
const readWhereIn = async (query, field, values, transaction) => {
  const queryValues = values.filter((value) => Buffer.byteLength(value) <= MAX_QUERY_VALUE_BYTES);
  const readChunk = (chunkValues) => readQuery(query.where(field, 'in', chunkValues), transaction);
  return (await Promise.all(splitDisjunctions(queryValues).map(readChunk))).flat();
};

const countDocuments = async (query) => (await query.count().get()).data().count;

module.exports = {
  MAX_DISJUNCTION_COUNT,
  getCollection,
  getUserCollection,
  runTransaction,
  commitBatch,
  readDocument,
  readQuery,
  readDocumentsById,
  splitDisjunctions,
  readWhereIn,
  countDocuments,
};
