// Creating `notificationJobs/{jobId}` fires the trigger. The job's announcements are a
// subcollection, because those of an import can exceed the size of one document.
const { randomUUID } = require('node:crypto');
const { DAY_MS } = require('@estruendo/common/durations');
const { GrpcStatus } = require('firebase-admin/firestore');
const { commitBatch, getCollection, readDocument, readQuery } = require('./database');

// A finished job is deleted at once. The TTL removes what an abandoned import or job leaves.
const RETENTION_MS = 7 * DAY_MS;

const getJobReference = (jobId) => getCollection('notificationJobs').doc(jobId);

const getAnnouncements = (jobId) => getJobReference(jobId).collection('announcements');

const getExpiry = (now) => new Date(now.getTime() + RETENTION_MS);

const findNotificationJob = (jobId, transaction) =>
  readDocument(getJobReference(jobId), transaction);

const findAnnouncements = (jobId) => readQuery(getAnnouncements(jobId));

const writeAnnouncements = (writer, jobId, announcements, now) => {
  for (const { id, ...fields } of announcements) {
    writer.set(getAnnouncements(jobId).doc(id), { ...fields, expiresAt: getExpiry(now) });
  }
};

/** Every notification of the job gets its `notificationId`, so a repeated delivery is detected. */
const writeNotificationJob = (writer, jobId, now) =>
  writer.create(getJobReference(jobId), {
    notificationId: randomUUID(),
    lastUserId: null,
    createdAt: now.toISOString(),
    expiresAt: getExpiry(now),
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
    announcements.forEach(({ id }) => batch.delete(getAnnouncements(jobId).doc(id)));
    batch.delete(getJobReference(jobId));
  });

module.exports = {
  findNotificationJob,
  findAnnouncements,
  writeAnnouncements,
  writeNotificationJob,
  saveJobCursor,
  deleteNotificationJob,
};
