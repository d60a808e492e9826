const { truncateText } = require('./htmlText');

const MIN_EXCERPT_LENGTH = 100;
const MAX_EXCERPT_LENGTH = 220;

const FEED_FOOTER_PATTERN =
  /(?:The (?:post|article)|La entrada|El artículo) .{1,400} (?:appeared first on|first appeared on|(?:se publicó|aparece|apareció) primero en) .{1,200}$/s;
const READ_MORE_PATTERN =
  /(?:continue reading|read more|(?:seguir|sigue|continuar|continúa) leyendo|leer más)/i;
const TRAILING_READ_MORE_PATTERN = new RegExp(
  `(?<=[.!?…\\]])\\s*\\[?${READ_MORE_PATTERN.source}.{0,200}$`,
  'i',
);
const TRAILING_ELLIPSIS_PATTERN = /[\s,.:;]{0,3}[[(]?(?:…|\.{3})[\])]?$/;

// A full stop after an initial ("J. Rivas") or before a lower-case word does not end a sentence.
const SENTENCES_PATTERN = new RegExp(
  `^.{${MIN_EXCERPT_LENGTH},${MAX_EXCERPT_LENGTH - 2}}(?<![ .]\\p{Lu})[.!?]["”»)]?(?= [^\\p{Ll}\\d])`,
  'u',
);

const removeBoilerplate = (text) =>
  text
    .replace(FEED_FOOTER_PATTERN, '')
    .replace(TRAILING_READ_MORE_PATTERN, '')
    .trim()
    .replace(TRAILING_ELLIPSIS_PATTERN, '…');

/** Returns the opening sentences of the summary, or of the body if the blog cut the summary. */
const buildExcerpt = (summaryText, bodyText) => {
  const summary = removeBoilerplate(summaryText);
  const text = summary && !summary.endsWith('…') ? summary : removeBoilerplate(bodyText) || summary;
  if (text.length <= MAX_EXCERPT_LENGTH) {
    return text;
  }
  return SENTENCES_PATTERN.exec(text)?.[0] ?? truncateText(text, MAX_EXCERPT_LENGTH);
};

module.exports = { FEED_FOOTER_PATTERN, READ_MORE_PATTERN, buildExcerpt };
