const { MINUTE_MS } = require('@estruendo/common/durations');
const logger = require('firebase-functions/logger');
const { deleteDeletionMarker, listDeletionMarkers } = require('../models/accountDeletionModel');
const { purgeAccount } = require('../services/accounts/accountDeletion');
const { describeError } = require('../utils/redaction');

// A request that was authorized before the deletion can write until its function times out.
const MIN_MARKER_AGE_MS = 10 * MINUTE_MS;

/** Purges each deleted account again, and removes its marker once a purge finds nothing. */
const finishAccountDeletions = async ({ getNow, hashKey }) => {
  const now = getNow();
  const markers = await listDeletionMarkers();
  let failureCount = 0;
  for (const { id: userId, requestedAt } of markers) {
    try {
      const hasFoundDocuments = await purgeAccount(userId, hashKey);
      if (!hasFoundDocuments && now - Date.parse(requestedAt) >= MIN_MARKER_AGE_MS) {
        await deleteDeletionMarker(userId);
      }
    } catch (error) {
      failureCount += 1;
      logger.error('Account purge failed', { requestedAt, ...describeError(error) });
    }
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${markers.length} account purges failed`);
  }
};

module.exports = { finishAccountDeletions };
