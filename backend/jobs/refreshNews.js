const logger = require('firebase-functions/logger');
const {
  findFeedValidators,
  saveFeedFailure,
  saveFeedSuccess,
} = require('../models/feedStatusModel');
const { parseNewsItems } = require('../services/news/parseNewsItems');
const { storeNewsItems } = require('../services/news/storeNewsItems');
const { FeedError } = require('../utils/FeedError');

const importFeed = async (download, now) => {
  const { newsItems, warnings } = parseNewsItems(download, now);
  const writtenCount = await storeNewsItems(newsItems, now);
  logger.info('News refreshed', {
    itemCount: newsItems.length,
    writtenCount,
    skippedCount: warnings.length,
  });
};

/** Imports the blog's feed. A feed failure is recorded for editors and leaves the stored items. */
const refreshNews = async ({ feedClient, getNow }) => {
  const validators = await findFeedValidators();
  try {
    const download = await feedClient.downloadFeed(validators);
    if (download) {
      await importFeed(download, getNow());
    }
    await saveFeedSuccess(download?.validators ?? validators, getNow());
  } catch (error) {
    if (!(error instanceof FeedError)) {
      throw error;
    }
    logger.warn('News refresh failed', { failureCode: error.code, failureMessage: error.message });
    await saveFeedFailure(error, getNow());
  }
};

module.exports = { refreshNews };
