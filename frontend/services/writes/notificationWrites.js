// With `pollCursor`, `preview.newestId` is the newest notification that the cursor covers.
const selectMarkedItems = (items, { input, preview }) => {
  if (input.ids) {
    return items.filter(({ id }) => input.ids.includes(id));
  }
  const newestIndex = items.findIndex(({ id }) => id === preview.newestId);
  return newestIndex === -1 ? [] : items.slice(newestIndex);
};

const countUnread = (items) => items.filter(({ isRead }) => !isRead).length;

const applyMarkRead = (inbox, write, result) => {
  const items = inbox.pages.flatMap((page) => page.items);
  const markedItems = selectMarkedItems(items, write);
  // A cursor also covers the pages that are not loaded.
  const coversOlderPages = !write.input.ids && markedItems.length > 0;
  const previousCount = coversOlderPages ? countUnread(items) : inbox.pages[0].unreadCount;
  const unreadCount = result?.unreadCount ?? previousCount - countUnread(markedItems);
  const markItem = (item) => (markedItems.includes(item) ? { ...item, isRead: true } : item);
  return {
    ...inbox,
    pages: inbox.pages.map((page) => ({ ...page, unreadCount, items: page.items.map(markItem) })),
  };
};

export const NOTIFICATION_WRITES = {
  markNotificationsRead: { updates: { listNotifications: applyMarkRead } },
};
