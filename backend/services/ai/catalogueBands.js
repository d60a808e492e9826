const { MAX_BAND_NAME_LENGTH } = require('@estruendo/common/schemas/band');
const { normalizeSearchText, splitWords } = require('@estruendo/common/text');
const pick = require('lodash/pick');
const range = require('lodash/range');
const sortBy = require('lodash/sortBy');
const { findBandsByName } = require('../../models/bandModel');

const MAX_NAME_WORD_COUNT = 8;
// 20 queries at most. A message of 100 words is still searched for names of up to 6 words.
const MAX_CANDIDATE_NAME_COUNT = 600;

/** Returns what the model is told about `band`. */
const describeBand = (band) => pick(band, 'name', 'genres', 'city', 'country', 'formedYear');

const toBandCard = (band) => pick(band, 'id', 'name', 'genres', 'city', 'country', 'imageUrl');

/** Returns a card for each of `names`, or null where no band, or more than one, has that name. */
const matchBandCards = async (names) => {
  const bands = await findBandsByName(names);
  return names.map(normalizeSearchText).map((nameKey) => {
    const matches = bands.filter((band) => normalizeSearchText(band.name) === nameKey);
    return matches.length === 1 ? toBandCard(matches[0]) : null;
  });
};

/** Returns the bands whose names are in `text`, longest first: a short one may be a plain word. */
const findMentionedBands = async (text) => {
  const words = splitWords(text);
  const candidateNames = range(MAX_NAME_WORD_COUNT).flatMap((lastOffset) =>
    words.slice(lastOffset).map((_, index) => words.slice(index, index + lastOffset + 1).join('')),
  );
  const names = [...new Set(candidateNames)]
    .filter((name) => name.length <= MAX_BAND_NAME_LENGTH)
    .slice(0, MAX_CANDIDATE_NAME_COUNT);
  return sortBy(await findBandsByName(names), (band) => -band.name.length);
};

module.exports = { describeBand, matchBandCards, findMentionedBands };
