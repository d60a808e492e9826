const {
  countUnreadNotifications,
  listInbox,
  markInboxRead,
  pollInbox,
} = require('../models/notificationModel');
const { createFieldError } = require('../utils/ApiError');

const listNotifications = async (request, response) => {
  const { cursor, pollCursor } = request.input;
  if (cursor && pollCursor) {
    throw createFieldError('pollCursor', 'invalid', 'must not be combined with cursor');
  }
  const userId = request.user.id;
  const page = await (pollCursor ? pollInbox(userId, pollCursor) : listInbox(userId, cursor));
  // Counted after the page is read, so that the count includes each of its items.
  response.json({ ...page, unreadCount: await countUnreadNotifications(userId) });
};

const markNotificationsRead = async (request, response) => {
  await markInboxRead(request.user.id, request.input);
  response.json({ unreadCount: await countUnreadNotifications(request.user.id) });
};

module.exports = { listNotifications, markNotificationsRead };
