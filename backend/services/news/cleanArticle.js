const { DomUtils, parseDocument } = require('htmlparser2');
const dropRightWhile = require('lodash/dropRightWhile');
const { getImageKey, selectLeadImageUrl } = require('./articleImages');
const { buildBlocks } = require('./articleLayout');
const { serializeBlock, serializeBlocks } = require('./blocks');
const { escapeText, extractText } = require('./htmlText');
const { sanitizeArticle } = require('./sanitizeArticle');

// About 9,000 words. It bounds a page of 20 items to 1.2 MB of bodies.
const MAX_BODY_BYTES = 60_000;
// The longest encoding of one UTF-16 code unit is `&amp;`.
const MAX_BYTES_PER_CHARACTER = 5;
const ELLIPSIS_BLOCK_BYTES = Buffer.byteLength('<p>…</p>');

const BLOCK_TAG_PATTERN = /<(?:div|li|p|pre|table)[\s>]/i;
// Outside a tag, and not before a lower-case word, where it only wraps a sentence.
const SIGNIFICANT_NEWLINE_PATTERN = /(?:<br\s*\/?>)?\n(?![ \t]*\p{Ll}|[^<>]{0,500}>)/gu;

/** Some feeds separate their paragraphs with newlines instead of markup. */
const markLineBreaks = (html) =>
  BLOCK_TAG_PATTERN.test(html) ? html : html.replace(SIGNIFICANT_NEWLINE_PATTERN, '<br>');

/** Also removes the copy of each picture that a lazy loader adds in a `noscript`. */
const removeRepeatedImages = (imageElements, leadImageUrl) => {
  const imageKeys = new Set([getImageKey(leadImageUrl)]);
  for (const element of imageElements) {
    const imageKey = getImageKey(element.attribs.src);
    if (imageKeys.has(imageKey)) {
      DomUtils.removeElement(element);
    }
    imageKeys.add(imageKey);
  }
};

const truncateBlock = (block, maxBytes) => {
  const text = extractText(block.innerHtml).slice(0, maxBytes / MAX_BYTES_PER_CHARACTER);
  const wholeWords = text.slice(0, Math.max(text.lastIndexOf(' '), 0));
  return { tag: 'p', innerHtml: `${escapeText(wholeWords)}…` };
};

/** Keeps the blocks that fit MAX_BODY_BYTES, then the start of the next one as plain text. */
const limitBlocks = (blocks) => {
  let remainingBytes = MAX_BODY_BYTES - ELLIPSIS_BLOCK_BYTES;
  for (const [index, block] of blocks.entries()) {
    const byteCount = Buffer.byteLength(serializeBlock(block));
    if (byteCount > remainingBytes) {
      return [...blocks.slice(0, index), truncateBlock(block, remainingBytes)];
    }
    remainingBytes -= byteCount;
  }
  return blocks;
};

const isOnlyLink = (innerHtml) =>
  innerHtml.startsWith('<a ') && innerHtml.indexOf('</a>') === innerHtml.length - '</a>'.length;

const isProse = ({ tag, innerHtml }) =>
  ['p', 'blockquote', 'ul', 'ol'].includes(tag) && !isOnlyLink(innerHtml);

/**
 * Returns `{ imageUrl, bodyHtml, paragraphs }` for a post's `html`. `paragraphs` are its texts
 * without headings, captions or players. `mediaImages` are the feed's candidates for `imageUrl`.
 */
const cleanArticle = (html, baseUrl, mediaImages = []) => {
  const document = parseDocument(sanitizeArticle(markLineBreaks(html), baseUrl));
  const imageElements = DomUtils.findAll(
    ({ name, attribs }) => name === 'img' && attribs.src,
    document.children,
  );
  const imageUrl = selectLeadImageUrl(mediaImages, imageElements[0]?.attribs.src);
  if (imageUrl) {
    removeRepeatedImages(imageElements, imageUrl);
  }
  const blocks = limitBlocks(dropRightWhile(buildBlocks(document.children), { tag: 'hr' }));
  return {
    imageUrl,
    bodyHtml: serializeBlocks(blocks),
    paragraphs: blocks.filter(isProse).map(({ innerHtml }) => extractText(innerHtml)),
  };
};

module.exports = { cleanArticle };
