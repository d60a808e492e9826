import { buildTestEvent } from './testRecords';

const PAGE_SIZE = 20;

export const summarizeBands = (...names) => ({ count: names.length, names: names.slice(0, 3) });

export const buildTestNotification = (fields) => ({
  id: 'notification-1',
  kind: 'newEvent',
  isRead: false,
  createdAt: '2027-01-08T16:00:00.000Z',
  reason: 'favouriteBand',
  favouriteBands: summarizeBands('Yunque Negro'),
  eventId: 'gira-hierro',
  bandId: null,
  imageUrl: null,
  event: buildTestEvent(),
  previousEvent: null,
  changedFields: [],
  addedBands: summarizeBands(),
  removedBands: summarizeBands(),
  isEventDeleted: false,
  ...fields,
});

export const buildTestReleaseNotification = (fields) => ({
  id: 'release-1',
  kind: 'newRelease',
  isRead: false,
  createdAt: '2027-01-08T16:00:00.000Z',
  eventId: null,
  bandId: 'yunque-negro',
  release: { bandName: 'Yunque Negro', title: 'Ceniza', releaseDate: '2027-03-05' },
  ...fields,
});

/** Returns notifications of the events "Fecha 1" to "Fecha `count`". */
export const buildTestNotifications = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildTestNotification({
      id: `notification-${index + 1}`,
      event: buildTestEvent({ name: `Fecha ${index + 1}` }),
    }),
  );

/** `responses` serve an inbox to the fake backend. A `pollCursor` is a count of notifications. */
export const createFakeInbox = (initialItems = []) => {
  let items = initialItems;
  const countUnread = () => items.filter(({ isRead }) => !isRead).length;

  const listNotifications = ({ cursor = '0', pollCursor }) => {
    const page = { pollCursor: String(items.length), unreadCount: countUnread() };
    if (pollCursor) {
      return { ...page, items: items.slice(Number(pollCursor)).reverse(), nextCursor: null };
    }
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      ...page,
      items: [...items].reverse().slice(Number(cursor), endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  };

  const markNotificationsRead = ({ ids, pollCursor }) => {
    const isMarked = (item, index) => (ids ? ids.includes(item.id) : index < Number(pollCursor));
    items = items.map((item, index) => (isMarked(item, index) ? { ...item, isRead: true } : item));
    return { unreadCount: countUnread() };
  };

  return {
    responses: { listNotifications, markNotificationsRead },
    add: (...newItems) => {
      items = [...items, ...newItems];
    },
  };
};
