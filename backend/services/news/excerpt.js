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

// A full stop ends no sentence after an initial, a title or a track number, or before lower case.
const ABBREVIATION_PATTERN = /[ ."“](?:\p{Lu}|\d{1,2}|Dra?|Mrs?|Sra?|St|Vol|feat|vs)/u;
const SENTENCES_PATTERN = new RegExp(
  `^.{${MIN_EXCERPT_LENGTH},${MAX_EXCERPT_LENGTH - 2}}(?<!${ABBREVIATION_PATTERN.source})` +
    '[.!?]["”»)]?(?= [^\\p{Ll}\\d])',
  'u',
);

const endsSentence = (text) => /[.!?…]["”»)\]]?$/.test(text);

const removeBoilerplate = (text) =>
  text
    .replace(FEED_FOOTER_PATTERN, '')
    .replace(TRAILING_READ_MORE_PATTERN, '')
    .trim()
    .replace(TRAILING_ELLIPSIS_PATTERN, '…');

/** Skips a leading byline, epigraph or track list when full sentences follow it. */
const joinParagraphs = (paragraphs) => {
  const texts = paragraphs.map(removeBoilerplate).filter(Boolean);
  return texts.slice(Math.max(texts.findIndex(endsSentence), 0)).join(' ');
};

/** Returns the opening sentences of the summary, or of the body if the blog cut the summary. */
const buildExcerpt = (summaryParagraphs, bodyParagraphs) => {
  const summary = joinParagraphs(summaryParagraphs);
  const text =
    summary && !summary.endsWith('…') ? summary : joinParagraphs(bodyParagraphs) || summary;
  if (text.length <= MAX_EXCERPT_LENGTH) {
    return text;
  }
  return SENTENCES_PATTERN.exec(text)?.[0] ?? truncateText(text, MAX_EXCERPT_LENGTH);
};

module.exports = { FEED_FOOTER_PATTERN, READ_MORE_PATTERN, buildExcerpt };
