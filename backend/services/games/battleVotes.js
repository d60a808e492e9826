const {
  createVote,
  findVoteCounts,
  findVotedPairIds,
  hasVote,
} = require('../../models/battleModel');
const { ApiError, createFieldError } = require('../../utils/ApiError');
const { getBandsById } = require('../catalogue/bandLookup');
const { grantAchievements } = require('./achievements');
const { findSharedGenre } = require('./battlePairs');

const MAX_DAILY_VOTE_COUNT = 500;

const assertValidPair = async ({ bandAId, bandBId, winnerId }) => {
  const bandIds = [bandAId, bandBId];
  if (bandAId === bandBId) {
    throw createFieldError('bandBId', 'repeated', 'must differ from bandAId');
  }
  if (!bandIds.includes(winnerId)) {
    throw createFieldError('winnerId', 'invalid', 'must equal bandAId or bandBId');
  }
  const bands = await getBandsById(bandIds);
  if (!findSharedGenre(...bands)) {
    throw createFieldError('bandBId', 'invalid', 'must share a genre with bandAId');
  }
};

const assertBelowDailyLimit = async ({ userId, date }) => {
  const votedPairIds = await findVotedPairIds(userId, date);
  if (votedPairIds.length >= MAX_DAILY_VOTE_COUNT) {
    const message = `A member can vote at most ${MAX_DAILY_VOTE_COUNT} times on one date`;
    throw new ApiError(409, 'voteLimitReached', message);
  }
};

const storeVote = async (vote) => {
  await assertValidPair(vote);
  await assertBelowDailyLimit(vote);
  // The vote that conflicts can be a concurrent retry of this one.
  const isStored = (await createVote(vote)) || (await hasVote(vote.userId, vote.id));
  if (!isStored) {
    const message = `The member already has a vote on this pair on ${vote.date}`;
    throw new ApiError(409, 'alreadyVotedToday', message);
  }
};

/** Counts a BattleVote, unless its `id` is already stored, and returns the totals of its pair. */
const castVote = async (vote, now) => {
  if (!(await hasVote(vote.userId, vote.id))) {
    await storeVote(vote);
  }
  const [voteCounts, newAchievements] = await Promise.all([
    findVoteCounts(vote.bandAId, vote.bandBId),
    grantAchievements(vote.userId, ['battleVoter'], now),
  ]);
  return { ...voteCounts, newAchievements };
};

module.exports = { castVote };
