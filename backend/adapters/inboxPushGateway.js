const DataLoader = require('dataloader');
const { storeNotifications } = require('../models/notificationModel');

const DELIVERIES_PER_TRANSACTION = 125;

/**
 * Returns the PushGateway that stores each notification in its member's inbox. `send` ignores a
 * `payload.id` that the member already has. Concurrent calls share a transaction.
 */
const createInboxPushGateway = () => {
  const storeBatch = async (deliveries) => {
    await storeNotifications(deliveries);
    // DataLoader requires one result for each key.
    return deliveries.map(() => undefined);
  };
  const loader = new DataLoader(storeBatch, {
    cache: false,
    maxBatchSize: DELIVERIES_PER_TRANSACTION,
  });
  return { send: (userId, payload) => loader.load({ userId, payload }) };
};

module.exports = { createInboxPushGateway };
