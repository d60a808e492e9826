const { getFirestore, GrpcStatus } = require('firebase-admin/firestore');
const { commitBatch } = require('./database');

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

const writeIfUnchanged = (batch, snapshot, fields) => {
  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (!snapshot.exists) {
    batch.create(snapshot.ref, fields);
  } else if (fields) {
    batch.update(snapshot.ref, fields, precondition);
  } else {
    batch.delete(snapshot.ref, precondition);
  }
};

/**
 * Atomically writes and returns `buildDocuments(storedDocuments)`, which runs again after a
 * concurrent write and throws to write nothing. An absent document reads as null; null deletes one.
 * Unlike a transaction this takes no lock, so the refused requests of a burst never queue.
 */
const compareAndSet = async (references, buildDocuments) => {
  const snapshots = await getFirestore().getAll(...references);
  const documents = buildDocuments(snapshots.map((snapshot) => snapshot.data() ?? null));
  try {
    await commitBatch((batch) =>
      snapshots.forEach((snapshot, index) => writeIfUnchanged(batch, snapshot, documents[index])),
    );
    return documents;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) {
      return compareAndSet(references, buildDocuments);
    }
    throw error;
  }
};

module.exports = { compareAndSet };
