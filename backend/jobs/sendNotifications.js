const logger = require('firebase-functions/logger');
const {
  deleteNotificationJob,
  findAnnouncements,
  findNotificationJob,
  saveJobCursor,
} = require('../models/notificationJobModel');
const { readRecipientPages } = require('../models/recipientModel');
const { getTargetKeys } = require('../services/notifications/audienceKeys');
const {
  buildNotificationContent,
  indexAnnouncements,
} = require('../services/notifications/recipientRules');

const mergeAudiences = (announcements) => ({
  targetKeys: announcements.flatMap(({ audience }) => getTargetKeys(audience)),
  cities: announcements.flatMap(({ audience }) => audience.location?.city ?? []),
});

/**
 * Notifies the recipients of `notificationJobs/{jobId}`, then deletes the job. After a failure it
 * resumes at the page that failed; a notification's id is `jobId`, so the gateway drops repeats.
 */
const sendNotifications = async (jobId, { pushGateway }) => {
  const job = await findNotificationJob(jobId);
  if (!job) {
    return;
  }
  const announcements = await findAnnouncements(jobId);
  const announcementsByKey = indexAnnouncements(announcements);
  const jobFields = { id: jobId, createdAt: job.createdAt };

  let recipientCount = 0;
  for await (const page of readRecipientPages(mergeAudiences(announcements), job.lastUserId)) {
    const sends = page.recipients.flatMap((recipient) => {
      const content = buildNotificationContent(announcementsByKey, recipient);
      return content ? [pushGateway.send(recipient.user.id, { ...jobFields, ...content })] : [];
    });
    await Promise.all(sends);
    await saveJobCursor(jobId, page.lastUserId);
    recipientCount += sends.length;
  }
  await deleteNotificationJob(jobId, announcements);
  logger.info('Notification job finished', { jobId, recipientCount });
};

module.exports = { sendNotifications };
