// The rules that every editor write shares. A record type has:
// - name, schema, and derivedFields: the fields that the server computes
// - findById(ids, transaction, now) and write(writer, changes), from its model
// - prepareRecord(input, { before, userId, now, ...context }): `{ record }` or `{ fieldErrors }`
// and optionally:
// - loadContext(input, transaction): the other records that prepareRecord needs
// - assertUnique(change, transaction): refuses a save that repeats another record
// - assertDeletable(record, transaction, now)
// - buildAnnouncement(change): what members are told of the change, or null
// - updateCopies(id, now): runs after each save or deletion, also one that changed nothing
const chunk = require('lodash/chunk');
const differenceBy = require('lodash/differenceBy');
const isEqual = require('lodash/isEqual');
const map = require('lodash/map');
const omit = require('lodash/omit');
const { toCreations } = require('../../models/changes');
const { runTransaction } = require('../../models/database');
const {
  announcePendingRecords,
  writeNotificationJob,
  writePendingAnnouncements,
} = require('../../models/notificationJobModel');
const { ApiError, createInputError, createNotFoundError } = require('../../utils/ApiError');

// Keeps a commit of events with full lineups under Firestore's limit of 10 MiB.
const RECORDS_PER_COMMIT = 20;

const isUnchanged = ({ derivedFields }, { before, after }) =>
  isEqual(omit(before, 'updatedAt', derivedFields), omit(after, 'updatedAt', derivedFields));

const assertCurrentVersion = (recordType, input, before) => {
  if (!before && input.updatedAt) {
    throw createNotFoundError(recordType.name, input.id);
  }
  if (before && Date.parse(input.updatedAt) !== Date.parse(before.updatedAt)) {
    const message = `updatedAt must be ${before.updatedAt}; received ${input.updatedAt}`;
    throw new ApiError(409, 'editConflict', message);
  }
};

/** `updatedAt` is the record's version, so it advances even if the clock has not. */
const getNextUpdatedAt = (before, now) =>
  new Date(before ? Math.max(now, Date.parse(before.updatedAt) + 1) : now).toISOString();

const buildAnnouncements = (recordType, changes) =>
  changes.map((change) => recordType.buildAnnouncement?.(change)).filter(Boolean);

const writeChange = (transaction, recordType, change, now) => {
  recordType.write(transaction, [change]);
  const announcements = buildAnnouncements(recordType, [change]);
  if (announcements.length > 0) {
    writeNotificationJob(transaction, announcements, now);
  }
};

/** Creates the record if `input.updatedAt` is null, otherwise updates it. Returns the record. */
const saveRecord = async (recordType, input, { userId, now }) => {
  const savedRecord = await runTransaction(async (transaction) => {
    const [before = null] = await recordType.findById([input.id], transaction, now);
    const context = {
      ...(await recordType.loadContext?.(input, transaction)),
      before,
      userId,
      now,
    };
    const { record, fieldErrors } = recordType.prepareRecord(input, context);
    if (fieldErrors) {
      throw createInputError(fieldErrors);
    }
    if (isUnchanged(recordType, { before, after: record })) {
      return before;
    }
    assertCurrentVersion(recordType, input, before);
    const after = { ...record, updatedAt: getNextUpdatedAt(before, now) };
    await recordType.assertUnique?.({ before, after }, transaction);
    writeChange(transaction, recordType, { before, after }, now);
    return after;
  });
  await recordType.updateCopies?.(input.id, now);
  return savedRecord;
};

/** Succeeds for a record that is already deleted, so that a retry is safe. */
const deleteRecord = async (recordType, id, now) => {
  await runTransaction(async (transaction) => {
    const [before] = await recordType.findById([id], transaction, now);
    if (before) {
      await recordType.assertDeletable?.(before, transaction, now);
      writeChange(transaction, recordType, { before, after: null }, now);
    }
  });
  await recordType.updateCopies?.(id, now);
};

const createChunk = (recordType, records, now) =>
  runTransaction(async (transaction) => {
    const existingRecords = await recordType.findById(map(records, 'id'), transaction, now);
    const changes = toCreations(differenceBy(records, existingRecords, 'id'));
    if (changes.length > 0) {
      recordType.write(transaction, changes);
      writePendingAnnouncements(transaction, buildAnnouncements(recordType, changes), now);
    }
    return changes.length;
  });

/**
 * Stores the prepared `records` whose ids are unused, and returns their count. One notification job
 * then covers them all, and also those of `records` that an interrupted call stored.
 */
const createRecords = async (recordType, records, { now }) => {
  let createdCount = 0;
  for (const recordChunk of chunk(records, RECORDS_PER_COMMIT)) {
    createdCount += await createChunk(recordType, recordChunk, now);
  }
  await announcePendingRecords(map(records, 'id'), now);
  return createdCount;
};

module.exports = { RECORDS_PER_COMMIT, saveRecord, deleteRecord, createRecords };
