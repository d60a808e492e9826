const chunk = require('lodash/chunk');
const { MAX_DISJUNCTION_COUNT, getCollection, readQuery } = require('./database');

/** Returns those of `keys` that are the `identityKey` of a stored event. */
const findStoredEventKeys = async (keys) => {
  const query = getCollection('events').select('identityKey');
  const results = await Promise.all(
    chunk([...new Set(keys)], MAX_DISJUNCTION_COUNT).map((values) =>
      readQuery(query.where('identityKey', 'in', values)),
    ),
  );
  return results.flat().map((document) => document.identityKey);
};

module.exports = { findStoredEventKeys };
