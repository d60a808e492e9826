const { getCollection, readWhereIn } = require('./database');

/** Returns those of `keys` that are the `identityKey` of a stored event. */
const findStoredEventKeys = async (keys, transaction) => {
  const query = getCollection('events').select('identityKey');
  const documents = await readWhereIn(query, 'identityKey', keys, transaction);
  return documents.map((document) => document.identityKey);
};

module.exports = { findStoredEventKeys };
