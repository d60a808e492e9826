// Each notification gets the next `sequence` of its member's inbox in the transaction that stores
// it. Sequence order is therefore commit order, which a timestamp would not guarantee.
const { DAY_MS } = require('@estruendo/common/durations');
const { PAGE_SIZE } = require('@estruendo/common/limits');
const chunk = require('lodash/chunk');
const omit = require('lodash/omit');
const {
  commitBatch,
  countDocuments,
  getCollection,
  getUserCollection,
  readDocumentsById,
  readQuery,
  runTransaction,
} = require('./database');
const { mapPage, readPage } = require('./pagination');

const RETENTION_MS = 90 * DAY_MS;
const SEQUENCE_LENGTH = 10;

const getNotifications = (userId) => getUserCollection(userId, 'notifications');

// Zero-padded, because page cursors hold strings.
const formatSequence = (sequence) => String(sequence).padStart(SEQUENCE_LENGTH, '0');

const toNotification = (document) => omit(document, 'sequence', 'expiresAt');

const getDeliveryReferences = ({ userId, payload }) => [
  getCollection('users').doc(userId),
  getUserCollection(userId, 'inbox').doc('state'),
  getNotifications(userId).doc(payload.id),
];

/** Stores each `{ userId, payload }`, unless the member is deleted or already has `payload.id`. */
const storeNotifications = (deliveries) =>
  runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...deliveries.flatMap(getDeliveryReferences), {
      fieldMask: ['lastSequence'],
    });
    const lastSequenceByUserId = new Map();
    for (const [index, [user, inbox, notification]] of chunk(snapshots, 3).entries()) {
      if (!user.exists || notification.exists) {
        continue;
      }
      const { userId, payload } = deliveries[index];
      const sequence = (lastSequenceByUserId.get(userId) ?? inbox.get('lastSequence') ?? 0) + 1;
      lastSequenceByUserId.set(userId, sequence);
      transaction.set(inbox.ref, { lastSequence: sequence });
      transaction.set(notification.ref, {
        ...omit(payload, 'id'),
        isRead: false,
        sequence: formatSequence(sequence),
        expiresAt: new Date(Date.parse(payload.createdAt) + RETENTION_MS),
      });
    }
  });

/** Lists the inbox, newest first. Only the first page has a `pollCursor`. */
const listInbox = async (userId, cursor) => {
  const pageOptions = { sortFields: ['sequence'], direction: 'desc', cursor };
  const page = await readPage(getNotifications(userId), pageOptions);
  const pollCursor = cursor ? null : (page.items[0]?.sequence ?? formatSequence(0));
  return { ...mapPage(page, toNotification), pollCursor };
};

/** Lists what follows `pollCursor`, newest first. Any surplus is left for the next poll. */
const pollInbox = async (userId, pollCursor) => {
  const documents = await readQuery(
    getNotifications(userId).orderBy('sequence').startAfter(pollCursor).limit(PAGE_SIZE),
  );
  return {
    items: documents.map(toNotification).reverse(),
    nextCursor: null,
    pollCursor: documents.at(-1)?.sequence ?? pollCursor,
  };
};

const buildUnreadQuery = (userId) => getNotifications(userId).where('isRead', '==', false);

const countUnreadNotifications = (userId) => countDocuments(buildUnreadQuery(userId));

/** Marks the unread notifications read; `ids` and `pollCursor` each narrow them. */
const markInboxRead = async (userId, { ids, pollCursor }) => {
  const documents = await (ids
    ? readDocumentsById(getNotifications(userId), ids)
    : readQuery(buildUnreadQuery(userId).select('isRead', 'sequence')));
  await commitBatch((batch) =>
    documents
      .filter(({ isRead, sequence }) => !isRead && (!pollCursor || sequence <= pollCursor))
      .forEach(({ id }) => batch.update(getNotifications(userId).doc(id), { isRead: true })),
  );
};

module.exports = {
  SEQUENCE_LENGTH,
  storeNotifications,
  listInbox,
  pollInbox,
  countUnreadNotifications,
  markInboxRead,
};
