// Generated recommendations and setlists, kept so that a retry or a report can find them.
const { DAY_MS } = require('@estruendo/common/durations');
const { getCollection, getUserCollection, readDocument } = require('./database');

const RETENTION_MS = 30 * DAY_MS;

// A guest's response is found by its random id alone: the IP address can change before a retry.
const getAiResponses = (userId) =>
  userId ? getUserCollection(userId, 'aiResponses') : getCollection('aiResponses');

/** Returns `{ input, answer, createdAt }`, or null. */
const findAiResponse = (userId, id) => readDocument(getAiResponses(userId).doc(id));

/** Returns the documents that `storeCountedResponse` creates. */
const buildAiResponseDocuments = ({ userId, input, answer, createdAt }) => {
  const expiresAt = new Date(Date.parse(createdAt) + RETENTION_MS);
  const fields = { input, answer, createdAt, expiresAt };
  return [{ reference: getAiResponses(userId).doc(input.id), fields }];
};

module.exports = { findAiResponse, buildAiResponseDocuments };
