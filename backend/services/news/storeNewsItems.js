const chunk = require('lodash/chunk');
const countBy = require('lodash/countBy');
const isEqual = require('lodash/isEqual');
const keyBy = require('lodash/keyBy');
const { commitBatch } = require('../../models/database');
const {
  findImportedItemByLink,
  findImportedItemsById,
  writeNewsItems,
} = require('../../models/newsModel');
const { getPublishedAt } = require('./feedDates');

// Keeps a commit of the largest items, with their index entries, under Firestore's 10 MiB.
const BATCH_SIZE = 20;

/** Returns a function that finds the stored item of a post that kept its link but not its guid. */
const createLinkMatcher = (newsItems) => {
  const feedItemIds = new Set(newsItems.map(({ id }) => id));
  const itemCountByLink = countBy(newsItems, 'link');
  return async ({ link }) => {
    const storedItem = link && itemCountByLink[link] === 1 && (await findImportedItemByLink(link));
    return storedItem && !feedItemIds.has(storedItem.id) ? storedItem : null;
  };
};

const buildChange = (newsItem, storedItem, now) => {
  const { id, firstSeenAt } = storedItem ?? { id: newsItem.id, firstSeenAt: now.toISOString() };
  const publishedAt = getPublishedAt(newsItem.publishedAt, firstSeenAt);
  return { before: storedItem, after: { ...newsItem, id, firstSeenAt, publishedAt } };
};

/** Stores the new and the edited items among a feed's `newsItems`. Resolves to their count. */
const storeNewsItems = async (newsItems, now) => {
  const findLinkMatch = createLinkMatcher(newsItems);
  let writtenCount = 0;
  for (const batchItems of chunk(newsItems, BATCH_SIZE)) {
    const storedItemById = keyBy(await findImportedItemsById(batchItems.map(({ id }) => id)), 'id');
    const storedItems = await Promise.all(
      batchItems.map((newsItem) => storedItemById[newsItem.id] ?? findLinkMatch(newsItem)),
    );
    const changes = batchItems
      .map((newsItem, index) => buildChange(newsItem, storedItems[index], now))
      .filter(({ before, after }) => !isEqual(before, after));
    if (changes.length > 0) {
      await commitBatch((batch) => writeNewsItems(batch, changes));
    }
    writtenCount += changes.length;
  }
  return writtenCount;
};

module.exports = { storeNewsItems };
