const { DomUtils, parseDocument } = require('htmlparser2');
const escape = require('lodash/escape');
const truncate = require('lodash/truncate');
const unescape = require('lodash/unescape');

// RSS does not say whether a title is HTML, so the brackets of "Directo <1987>" are kept as text.
const LITERAL_BRACKET_PATTERN =
  /<(?!\/?(?:a|b|br|cite|code|del|div|em|font|h\d|i|img|p|s|script|small|span|strong|style|su[bp]|u)[\s/>])/gi;

const escapeText = (text) => text.replace(/[&<>]/g, escape);

const collapseWhitespace = (text) => text.replace(/[\s\p{Cc}\u200b]+/gu, ' ');

/** Cuts `text` after a word, with an ellipsis, if it has more than `maxLength` characters. */
const truncateText = (text, maxLength) =>
  truncate(text, { length: maxLength, separator: /[,.:;]? /, omission: '…' });

/** Returns the text of a title or a category as a feed wrote it. */
const parseLabel = (html = '') => {
  const markup = html.replace(LITERAL_BRACKET_PATTERN, '&lt;').replace(/<br\b/gi, ' $&');
  return collapseWhitespace(DomUtils.innerText(parseDocument(markup).children)).trim();
};

/** Returns the text of HTML that was built with `buildElement` and `escapeText`. */
const extractText = (html) =>
  collapseWhitespace(unescape(html.replace(/<(?:br|li|p)>/g, ' ').replace(/<[^>]*>/g, ''))).trim();

const buildStartTag = (tag, attributes = {}) => {
  const pairs = Object.entries(attributes).map(([name, value]) => ` ${name}="${escape(value)}"`);
  return `<${tag}${pairs.join('')}>`;
};

const buildElement = (tag, innerHtml, attributes) =>
  `${buildStartTag(tag, attributes)}${innerHtml}</${tag}>`;

module.exports = {
  escapeText,
  collapseWhitespace,
  truncateText,
  parseLabel,
  extractText,
  buildStartTag,
  buildElement,
};
