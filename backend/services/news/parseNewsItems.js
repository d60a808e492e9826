const { normalizeSearchText } = require('@estruendo/common/text');
const uniqBy = require('lodash/uniqBy');
const { cleanArticle } = require('./cleanArticle');
const { assignEntryIds } = require('./entryIds');
const { buildExcerpt } = require('./excerpt');
const { getPublishedAt, parseFeedDate } = require('./feedDates');
const { parseFeedEntries } = require('./feedEntries');
const { extractText, parseLabel, truncateText } = require('./htmlText');
const { resolveUrl } = require('./urls');

const MAX_GUID_LENGTH = 2000;
const MAX_TITLE_LENGTH = 300;
const MAX_DERIVED_TITLE_LENGTH = 70;
const MAX_CATEGORY_COUNT = 50;
const MAX_CATEGORY_LENGTH = 80;
const WORDS_PER_MINUTE = 200;
const DEFAULT_CATEGORY_KEYS = ['', 'uncategorized', 'uncategorised', 'sincategoria'];

const isTopic = (category) =>
  category.length <= MAX_CATEGORY_LENGTH &&
  !/^https?:\/\//.test(category) &&
  !DEFAULT_CATEGORY_KEYS.includes(normalizeSearchText(category));

const cleanCategories = (categories) =>
  uniqBy(categories.map(parseLabel).filter(isTopic), normalizeSearchText).slice(
    0,
    MAX_CATEGORY_COUNT,
  );

const buildNewsItem = (entry, feed, now) => {
  const { link, contentHtml, summaryHtml = '' } = entry;
  const baseUrl = entry.contentBaseUrl ?? link ?? feed.url;
  const mediaImages = entry.mediaImages.map((image) => ({
    ...image,
    url: resolveUrl(image.url, baseUrl),
  }));
  const summary = cleanArticle(summaryHtml, baseUrl, mediaImages);
  const content = contentHtml ? cleanArticle(contentHtml, baseUrl, mediaImages) : summary;
  const bodyHtml = content.bodyHtml || summary.bodyHtml;
  const imageUrl = content.imageUrl ?? summary.imageUrl;
  const bodyText = extractText(bodyHtml);
  const title =
    truncateText(parseLabel(entry.titleHtml), MAX_TITLE_LENGTH) ||
    truncateText(content.paragraphs[0] ?? bodyText, MAX_DERIVED_TITLE_LENGTH) ||
    (imageUrl && feed.title);
  if (!title) {
    throw new Error('it has no title, text or image');
  }
  return {
    id: entry.id,
    guid: (entry.guid ?? link ?? entry.id).slice(0, MAX_GUID_LENGTH),
    title,
    link,
    publishedAt: getPublishedAt(parseFeedDate(entry.dateText), now.toISOString()),
    imageUrl,
    excerpt: buildExcerpt(summary.paragraphs, content.paragraphs),
    bodyHtml,
    categories: cleanCategories(entry.categories),
    readingMinutes: Math.max(1, Math.round(bodyText.split(' ').length / WORDS_PER_MINUTE)),
  };
};

/**
 * Returns the `newsItems` of a downloaded feed in feed order, as if first seen at `now`, and
 * `warnings` with a message for each entry that was skipped. Throws a FeedError for other content.
 */
const parseNewsItems = ({ xml, baseUrl }, now) => {
  const { titleHtml, entries } = parseFeedEntries(xml, baseUrl);
  const feed = { url: baseUrl, title: truncateText(parseLabel(titleHtml), MAX_TITLE_LENGTH) };
  const newsItems = [];
  const warnings = [];
  for (const [index, entry] of assignEntryIds(entries).entries()) {
    try {
      newsItems.push(buildNewsItem(entry, feed, now));
    } catch (error) {
      warnings.push(`Feed entry ${index + 1} was skipped: ${error.message}`);
    }
  }
  return { newsItems: uniqBy(newsItems, 'id'), warnings };
};

module.exports = { parseNewsItems };
