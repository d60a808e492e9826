const { createHash } = require('node:crypto');
const countBy = require('lodash/countBy');
const uniqBy = require('lodash/uniqBy');
const { shortenUrl } = require('./urls');

/** Returns the values that can identify `entry`, the most stable first. */
const getIdentifiers = ({ guid, link, titleHtml, summaryHtml, contentHtml }) =>
  [guid, link, titleHtml, summaryHtml, contentHtml].filter(Boolean).map(shortenUrl);

const getPrimaryKey = (entry) => getIdentifiers(entry)[0] ?? '';

const getCompositeKey = (entry) => getIdentifiers(entry).slice(0, 2).join(' ');

/**
 * Adds an `id` to each entry. A repeated post repeats its id. Different posts that share a guid,
 * or share a link and have no guid, get different ids.
 */
const assignEntryIds = (entries) => {
  const postCountByKey = countBy(uniqBy(entries, getCompositeKey), getPrimaryKey);
  return entries.map((entry) => {
    const primaryKey = getPrimaryKey(entry);
    const key = postCountByKey[primaryKey] > 1 ? getCompositeKey(entry) : primaryKey;
    return { ...entry, id: createHash('sha256').update(key).digest('hex').slice(0, 32) };
  });
};

module.exports = { assignEntryIds };
