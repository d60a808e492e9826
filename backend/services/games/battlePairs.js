const { buildPairId } = require('@estruendo/common/battle');
const { GENRES } = require('@estruendo/common/genres');
const shuffle = require('lodash/shuffle');
const sortBy = require('lodash/sortBy');
const { sampleBands } = require('../../models/bandModel');
const { findVoteCounts, findVotedPairIds } = require('../../models/battleModel');
const { getBandsById } = require('../catalogue/bandLookup');

// With more bands than genres, at least two bands of a full sample share a genre.
const BAND_SAMPLE_SIZE = GENRES.length + 1;

const EMPTY_BATTLE = {
  pairId: null,
  genre: null,
  bandA: null,
  bandB: null,
  voteCountA: 0,
  voteCountB: 0,
  hasVotedToday: false,
};

const findSharedGenre = (bandA, bandB) =>
  bandA.genres.find((genre) => bandB.genres.includes(genre));

const buildPairs = (bandA, bands) =>
  bands
    .map((bandB) => ({
      pairId: buildPairId(bandA.id, bandB.id),
      genre: findSharedGenre(bandA, bandB),
      bandA,
      bandB,
    }))
    .filter(({ genre, bandB }) => genre && bandB.id !== bandA.id);

/** Returns the valid pairs in a sample of the catalogue. A non-null `band` is each pair's bandA. */
const samplePairs = async (band) => {
  const bands = shuffle(await sampleBands(BAND_SAMPLE_SIZE, band?.genres));
  return band
    ? buildPairs(band, bands)
    : bands.flatMap((bandA, index) => buildPairs(bandA, bands.slice(index + 1)));
};

/**
 * Returns a random battle. A pair that the optional `userId` voted on `date`, or one of
 * `excludedPairIds`, is returned only if the sample has no other.
 */
const drawBattle = async ({ bandId, excludedPairIds, userId, date }) => {
  const [band] = bandId ? await getBandsById([bandId]) : [null];
  const [pairs, votedPairIds] = await Promise.all([
    samplePairs(band),
    userId ? findVotedPairIds(userId, date) : [],
  ]);
  const isVoted = ({ pairId }) => votedPairIds.includes(pairId);
  const isExcluded = ({ pairId }) => excludedPairIds.includes(pairId);
  const [pair] = sortBy(shuffle(pairs), [isVoted, isExcluded]);
  if (!pair) {
    return { ...EMPTY_BATTLE, bandA: band };
  }
  const voteCounts = await findVoteCounts(pair.bandA.id, pair.bandB.id);
  return { ...pair, ...voteCounts, hasVotedToday: isVoted(pair) };
};

module.exports = { findSharedGenre, drawBattle };
