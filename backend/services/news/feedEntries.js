// Maps RSS 2.0, RSS 1.0 and Atom to one entry shape. The values are still as the blog wrote them.
const { parseFeed } = require('feedsmith');
const { FeedError } = require('../../utils/FeedError');
const { resolveUrl } = require('./urls');

const IMAGE_EXTENSION_PATTERN = /\.(?:avif|gif|jpe?g|png|webp)(?:\?|$)/i;

const isImage = ({ medium, type, url }) =>
  (medium ?? type)?.startsWith('image') ?? IMAGE_EXTENSION_PATTERN.test(url);

const getMediaImages = (media = {}, enclosures = []) => {
  const groups = [media, ...(media.groups ?? [])];
  const contents = groups.flatMap((group) => group.contents ?? []);
  const thumbnails = [...groups, ...contents].flatMap((parent) => parent.thumbnails ?? []);
  return [...contents.filter(isImage), ...enclosures.filter(isImage), ...thumbnails];
};

const toRssEntry = (item, baseUrl) => ({
  guid: item.guid?.value ?? item.rdf?.about,
  link:
    resolveUrl(item.link, baseUrl) ??
    (item.guid?.isPermaLink === false ? null : resolveUrl(item.guid?.value)),
  titleHtml: item.title,
  dateText: item.pubDate ?? item.dc?.dates?.[0],
  contentHtml: item.content?.encoded,
  summaryHtml: item.description,
  categories: [...(item.categories ?? []).map(({ name }) => name), ...(item.dc?.subjects ?? [])],
  mediaImages: getMediaImages(item.media, item.enclosures),
});

// Blogger leaves HTML entities in its plain-text summaries, so `&` is not escaped.
const convertPlainText = (text = '') => text.replaceAll('<', '&lt;');

const getAtomHtml = (text) => (text?.type === 'text' ? convertPlainText(text.value) : text?.value);

const toAtomEntry = (entry, feedBaseUrl) => {
  const baseUrl = resolveUrl(entry.xml?.base, feedBaseUrl) ?? feedBaseUrl;
  const getLinks = (relation) =>
    (entry.links ?? []).filter(({ rel = 'alternate' }) => rel === relation);
  const enclosures = getLinks('enclosure').map(({ href, type }) => ({ url: href, type }));
  const mediaDescription = entry.media?.groups?.[0].description?.value;
  return {
    guid: entry.id,
    link: resolveUrl(getLinks('alternate')[0]?.href, baseUrl),
    titleHtml: entry.title?.value,
    dateText: entry.published ?? entry.updated,
    contentHtml: getAtomHtml(entry.content),
    contentBaseUrl: resolveUrl(entry.content?.xml?.base, baseUrl),
    summaryHtml: getAtomHtml(entry.summary) ?? convertPlainText(mediaDescription),
    categories: (entry.categories ?? []).map(({ label, term }) => label ?? term),
    mediaImages: getMediaImages(entry.media, enclosures),
  };
};

const parseXmlFeed = (xml) => {
  try {
    // XML requires this normalization of line ends, which the parser omits.
    return parseFeed(xml.replace(/\r\n?/g, '\n'));
  } catch (error) {
    const reason = xml.trim() ? error.message : 'its body is empty';
    throw new FeedError('feedInvalid', `The response is not RSS or Atom: ${reason}`);
  }
};

/** Returns `{ titleHtml, entries }`, or throws a FeedError. */
const parseFeedEntries = (xml, feedUrl) => {
  const { format, feed } = parseXmlFeed(xml);
  if (format === 'json') {
    throw new FeedError('feedInvalid', 'The response is not RSS or Atom: received JSON Feed');
  }
  const baseUrl = resolveUrl(feed.xml?.base, feedUrl) ?? feedUrl;
  const { title, entries = [], items = [] } = feed;
  return format === 'atom'
    ? { titleHtml: title?.value, entries: entries.map((entry) => toAtomEntry(entry, baseUrl)) }
    : { titleHtml: title, entries: items.map((item) => toRssEntry(item, baseUrl)) };
};

module.exports = { parseFeedEntries };
