const deburr = require('lodash/deburr');

const MAX_PREFIX_LENGTH = 24;

// A Greek prefix typed in capitals would otherwise end in the word-final sigma.
const foldText = (text) =>
  deburr(text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()).replace(/ς/g, 'σ');

const splitWords = (text) => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Removes case, accents, punctuation and spaces: "AC/DC" and "ac dc" both give "acdc". */
const normalizeSearchText = (text) => splitWords(text).join('');

/** Returns the normalized `text` from the start of each of its words to its end. */
const getPhrases = (text) => splitWords(text).map((_, index, words) => words.slice(index).join(''));

const getPrefixes = (phrase) =>
  [...phrase]
    .slice(0, MAX_PREFIX_LENGTH)
    .map((_, index, characters) => characters.slice(0, index + 1).join(''));

/** Returns the values that a record stores so that `toSearchPrefix(searchText)` finds it. */
const buildSearchPrefixes = (texts) => [...new Set(texts.flatMap(getPhrases).flatMap(getPrefixes))];

const toSearchPrefix = (searchText) => getPrefixes(normalizeSearchText(searchText)).pop() ?? '';

/** Returns whether each word of `searchText`, in any order, starts a word of one of `texts`. */
const matchesSearchText = (texts, searchText) => {
  const phrases = texts.flatMap(getPhrases);
  const startsPhrase = (prefix) => phrases.some((phrase) => phrase.startsWith(prefix));
  return (
    startsPhrase(normalizeSearchText(searchText)) || splitWords(searchText).every(startsPhrase)
  );
};

/** Returns a key whose code point order is the Spanish alphabetical order: n, ñ, o. */
const buildSortKey = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .split(/\s+/)
    .map((word) => word.split('ñ').map(normalizeSearchText).join('n~'))
    .filter(Boolean)
    .join(' ');

/** Compares two strings by code unit, as Firestore orders sort keys, ids and ISO instants. */
const compareStrings = (first, second) => Number(first > second) - Number(first < second);

const compareNames = (first, second) => compareStrings(buildSortKey(first), buildSortKey(second));

module.exports = {
  splitWords,
  normalizeSearchText,
  buildSearchPrefixes,
  toSearchPrefix,
  matchesSearchText,
  buildSortKey,
  compareStrings,
  compareNames,
};
