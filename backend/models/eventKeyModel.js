const { getCollection, readWhereIn } = require('./database');

/** Returns those of `keys` that are the `identityKey` of a stored event. */
const findStoredEventKeys = async (keys) => {
  const query = getCollection('events').select('identityKey');
  const documents = await readWhereIn(query, 'identityKey', keys);
  return documents.map((document) => document.identityKey);
};

module.exports = { findStoredEventKeys };
