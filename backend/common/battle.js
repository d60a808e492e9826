const MAX_EXCLUDED_PAIR_COUNT = 20;

/** Returns the same id for either order of the two bands. No band id contains a colon. */
const buildPairId = (firstBandId, secondBandId) => [firstBandId, secondBandId].sort().join(':');

/** Each percentage is rounded on its own, so the two add up to 101 when both end in .5. */
const calculateVotePercentages = ({ voteCountA, voteCountB }) => {
  const totalCount = voteCountA + voteCountB;
  const toPercentage = (count) => (totalCount === 0 ? 0 : Math.round((100 * count) / totalCount));
  return { percentageA: toPercentage(voteCountA), percentageB: toPercentage(voteCountB) };
};

module.exports = { MAX_EXCLUDED_PAIR_COUNT, buildPairId, calculateVotePercentages };
