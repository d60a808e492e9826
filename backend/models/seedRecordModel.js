// `seedRecords/{recordType}:{seedId}` marks an entry of the seed data as loaded. It outlives the
// record, so a later run does not restore what an editor deleted.
const { getCollection, readDocumentsById } = require('./database');

const getSeedRecords = () => getCollection('seedRecords');

const buildDocumentId = (recordType, seedId) => `${recordType}:${seedId}`;

/** Resolves to a Map from each of `seedIds` that was loaded to the id of its record. */
const findLoadedRecordIds = async (recordType, seedIds) => {
  const documentIds = seedIds.map((seedId) => buildDocumentId(recordType, seedId));
  const documents = await readDocumentsById(getSeedRecords(), documentIds);
  return new Map(documents.map(({ seedId, recordId }) => [seedId, recordId]));
};

/** The commit fails if a concurrent run has loaded `seedId`. */
const writeSeedRecord = (writer, { recordType, seedId, recordId }) =>
  writer.create(getSeedRecords().doc(buildDocumentId(recordType, seedId)), { seedId, recordId });

module.exports = { findLoadedRecordIds, writeSeedRecord };
