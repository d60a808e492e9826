const { DAY_MS } = require('@estruendo/common/durations');
const { Timestamp } = require('firebase-admin/firestore');
const { getCollection, readDocumentsById } = require('./database');
const { commitBatchIfAbsent } = require('./uniqueWrites');

const RETENTION_MS = 90 * DAY_MS;

const getDailySets = () => getCollection('dailyTriviaSets');

/** Returns the array of questions of each of `dates` that has a set. */
const findDailySets = async (dates) =>
  (await readDocumentsById(getDailySets(), dates)).map((document) => document.questions);

/** Stores a copy of `questions` for `date`, unless that date already has a set. */
const createDailySet = (date, questions) => {
  const expiresAt = Timestamp.fromMillis(Date.parse(date) + RETENTION_MS);
  return commitBatchIfAbsent((batch) =>
    batch.create(getDailySets().doc(date), { questions, expiresAt }),
  );
};

module.exports = { findDailySets, createDailySet };
