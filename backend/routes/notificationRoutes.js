const { buildObjectSchema, cursorSchema, idSchema } = require('@estruendo/common/schemas/fields');
const {
  listNotifications,
  markNotificationsRead,
} = require('../controllers/notificationController');
const { SEQUENCE_LENGTH } = require('../models/notificationModel');

const pollCursorSchema = { type: 'string', pattern: `^\\d{${SEQUENCE_LENGTH}}$` };

module.exports = [
  {
    name: 'listNotifications',
    access: 'member',
    schema: buildObjectSchema({ cursor: cursorSchema, pollCursor: pollCursorSchema }),
    controller: listNotifications,
  },
  {
    name: 'markNotificationsRead',
    access: 'member',
    schema: buildObjectSchema({
      ids: { type: 'array', items: idSchema, maxItems: 100 },
      pollCursor: pollCursorSchema,
    }),
    controller: markNotificationsRead,
  },
];
