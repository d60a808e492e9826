const { createInboxPushGateway } = require('@estruendo/backend/adapters/inboxPushGateway');
const logger = require('firebase-functions/logger');

/**
 * Returns a PushGateway that records each send and still delivers it. The Functions emulator runs
 * the trigger in a process of its own, so each send is logged as well as added to `sends`.
 */
const createFakePushGateway = () => {
  const inboxPushGateway = createInboxPushGateway();
  const sends = [];
  const send = (userId, payload) => {
    sends.push({ userId, payload });
    logger.info('PushGateway.send', { userId, notificationId: payload.id, kind: payload.kind });
    return inboxPushGateway.send(userId, payload);
  };
  return { send, sends };
};

module.exports = { createFakePushGateway };
