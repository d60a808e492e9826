const { randomUUID } = require('node:crypto');
const { buildShuffleKey } = require('../utils/shuffleKey');
const { readQuery } = require('./database');

/**
 * Returns `sampleSize` documents of `query`, or all of them if it has fewer. They are consecutive
 * in `shuffleKey` order from a random key, wrapping around at the end.
 */
const readSample = async (query, sampleSize) => {
  const startKey = buildShuffleKey(randomUUID());
  const orderedQuery = query.orderBy('shuffleKey');
  const documents = await readQuery(orderedQuery.startAt(startKey).limit(sampleSize));
  const missingCount = sampleSize - documents.length;
  if (missingCount === 0) {
    return documents;
  }
  return [...documents, ...(await readQuery(orderedQuery.endBefore(startKey).limit(missingCount)))];
};

module.exports = { readSample };
