// Creating `notificationJobs/{jobId}` fires the trigger. Its announcements are separate documents,
// because an import stores them over many commits; their `jobId` is null until the job exists.
const { randomUUID } = require('node:crypto');
const { DAY_MS } = require('@estruendo/common/durations');
const { GrpcStatus } = require('firebase-admin/firestore');
const {
  commitBatch,
  getCollection,
  readDocument,
  readQuery,
  runTransaction,
} = require('./database');

// A finished job is deleted at once. The TTL removes what an abandoned import or job leaves.
const RETENTION_MS = 7 * DAY_MS;

const getJobReference = (jobId) => getCollection('notificationJobs').doc(jobId);

const getAnnouncements = () => getCollection('announcements');

const getExpiry = (now) => new Date(now.getTime() + RETENTION_MS);

const findNotificationJob = (jobId, transaction) =>
  readDocument(getJobReference(jobId), transaction);

const findAnnouncements = (jobId) => readQuery(getAnnouncements().where('jobId', '==', jobId));

const writeAnnouncements = (writer, announcements, jobId, now) => {
  for (const announcement of announcements) {
    writer.create(getAnnouncements().doc(), { ...announcement, jobId, expiresAt: getExpiry(now) });
  }
};

/** Returns the id of the new job. */
const writeJobDocument = (writer, now) => {
  const jobId = randomUUID();
  const job = { lastUserId: null, createdAt: now.toISOString(), expiresAt: getExpiry(now) };
  writer.create(getJobReference(jobId), job);
  return jobId;
};

const writeNotificationJob = (writer, announcements, now) =>
  writeAnnouncements(writer, announcements, writeJobDocument(writer, now), now);

const writePendingAnnouncements = (writer, announcements, now) =>
  writeAnnouncements(writer, announcements, null, now);

/** Creates one job for the pending announcements of `recordIds`, if there are any. */
const announcePendingRecords = (recordIds, now) =>
  runTransaction(async (transaction) => {
    const pendingQuery = getAnnouncements().where('jobId', '==', null).select('recordId');
    const announcements = (await readQuery(pendingQuery, transaction)).filter(({ recordId }) =>
      recordIds.includes(recordId),
    );
    if (announcements.length > 0) {
      const jobId = writeJobDocument(transaction, now);
      announcements.forEach(({ id }) => transaction.update(getAnnouncements().doc(id), { jobId }));
    }
  });

const saveJobCursor = async (jobId, lastUserId) => {
  try {
    await getJobReference(jobId).update({ lastUserId });
  } catch (error) {
    // A concurrent delivery of the trigger may have finished and deleted the job.
    if (error.code !== GrpcStatus.NOT_FOUND) {
      throw error;
    }
  }
};

const deleteNotificationJob = (jobId, announcements) =>
  commitBatch((batch) => {
    announcements.forEach(({ id }) => batch.delete(getAnnouncements().doc(id)));
    batch.delete(getJobReference(jobId));
  });

module.exports = {
  findNotificationJob,
  findAnnouncements,
  writeNotificationJob,
  writePendingAnnouncements,
  announcePendingRecords,
  saveJobCursor,
  deleteNotificationJob,
};
