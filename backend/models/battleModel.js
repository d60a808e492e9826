const { buildPairId } = require('@estruendo/common/battle');
const { DAY_MS } = require('@estruendo/common/durations');
const { FieldValue } = require('firebase-admin/firestore');
const { getCollection, getUserCollection, readDocument, readQuery } = require('./database');
const { commitBatchIfAbsent } = require('./uniqueWrites');

// The totals keep counting a vote after its record expires.
const RETENTION_MS = 90 * DAY_MS;

const getVotes = (userId) => getUserCollection(userId, 'battleVotes');
const getDayReference = (userId, date) => getUserCollection(userId, 'battleDays').doc(date);
const getTotalsReference = (pairId) => getCollection('battleTotals').doc(pairId);

// "First" and "second" are the order of the two bands in their pair id.
const getCountField = (bandId, pairId) =>
  pairId.startsWith(`${bandId}:`) ? 'firstVoteCount' : 'secondVoteCount';

const findVoteCounts = async (bandAId, bandBId) => {
  const pairId = buildPairId(bandAId, bandBId);
  const totals = await readDocument(getTotalsReference(pairId));
  const getCount = (bandId) => totals?.[getCountField(bandId, pairId)] ?? 0;
  return { voteCountA: getCount(bandAId), voteCountB: getCount(bandBId) };
};

const findVotedPairIds = async (userId, date) =>
  (await readDocument(getDayReference(userId, date)))?.pairIds ?? [];

const hasVote = async (userId, id) =>
  (await readQuery(getVotes(userId).where('id', '==', id).limit(1))).length > 0;

/**
 * Stores and counts `vote`. Returns false if the member already has a vote on its pair and date:
 * those are the document's key, and the record's `id` is a field.
 */
const createVote = (vote) => {
  const { userId, bandAId, bandBId, winnerId, date } = vote;
  const pairId = buildPairId(bandAId, bandBId);
  const totals = { [getCountField(winnerId, pairId)]: FieldValue.increment(1) };
  const expiresAt = new Date(Date.parse(date) + RETENTION_MS);
  const day = { pairIds: FieldValue.arrayUnion(pairId), expiresAt };
  return commitBatchIfAbsent((batch) => {
    batch.create(getVotes(userId).doc(`${date}:${pairId}`), { ...vote, expiresAt });
    batch.set(getDayReference(userId, date), day, { merge: true });
    batch.set(getTotalsReference(pairId), totals, { merge: true });
  });
};

module.exports = { findVoteCounts, findVotedPairIds, hasVote, createVote };
