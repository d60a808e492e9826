const { createInboxPushGateway } = require('../../adapters/inboxPushGateway');
const { sendNotifications } = require('../../jobs/sendNotifications');
const { commitBatch, getCollection, readQuery } = require('../../models/database');
const { writeFavourite } = require('../../models/favouriteModel');
const { listInbox } = require('../../models/notificationModel');
const { buildNewUser, writeUser } = require('../../models/userModel');
const { TEST_NOW } = require('../support/testRecords');

/** Stores a User for each `{ id, bandIds, eventIds, ...userFields }`, with those favourites. */
const createMembers = (members) =>
  commitBatch((batch) => {
    for (const { id, bandIds = [], eventIds = [], ...userFields } of members) {
      const user = buildNewUser({ authId: id, email: `${id}@example.com`, now: TEST_NOW });
      writeUser(batch, { ...user, ...userFields });
      const targets = [
        ...bandIds.map((targetId) => ({ targetType: 'band', targetId })),
        ...eventIds.map((targetId) => ({ targetType: 'event', targetId })),
      ];
      targets.forEach((target) => writeFavourite(batch, id, target, TEST_NOW));
    }
  });

const listJobIds = async () =>
  (await readQuery(getCollection('notificationJobs'))).map((job) => job.id);

/** Runs the trigger of each stored job. */
const runJobs = async (pushGateway = createInboxPushGateway()) => {
  for (const jobId of await listJobIds()) {
    await sendNotifications(jobId, { pushGateway });
  }
};

const readInbox = async (userId) => (await listInbox(userId)).items;

const readKinds = async (userId) => (await readInbox(userId)).map(({ kind }) => kind);

module.exports = { createMembers, listJobIds, runJobs, readInbox, readKinds };
