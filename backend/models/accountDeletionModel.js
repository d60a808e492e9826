const { commitBatch, getCollection, readDocument, readQuery } = require('./database');
const { getUserReference } = require('./userModel');

// A marker's id is the id of the deleted User.
const getDeletionMarkers = () => getCollection('accountDeletions');

/** Without the User no member operation runs, and the marker keeps it from being recreated. */
const replaceUserWithDeletionMarker = (userId, now) =>
  commitBatch((batch) => {
    batch.set(getDeletionMarkers().doc(userId), { requestedAt: now.toISOString() });
    batch.delete(getUserReference(userId));
  });

const findDeletionMarker = (userId, transaction) =>
  readDocument(getDeletionMarkers().doc(userId), transaction);

const listDeletionMarkers = () => readQuery(getDeletionMarkers().orderBy('requestedAt'));

const deleteDeletionMarker = (userId) => getDeletionMarkers().doc(userId).delete();

module.exports = {
  replaceUserWithDeletionMarker,
  findDeletionMarker,
  listDeletionMarkers,
  deleteDeletionMarker,
};
