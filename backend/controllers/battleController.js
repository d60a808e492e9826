const { drawBattle } = require('../services/games/battlePairs');
const { castVote } = require('../services/games/battleVotes');
const { getLocalDate } = require('../utils/dates');

const getBattle = async ({ user, input, now, timeZone }, response) => {
  const battle = await drawBattle({
    bandId: input.bandId,
    excludedPairIds: input.excludedPairIds?.split(',') ?? [],
    userId: user?.id,
    date: getLocalDate(now, timeZone),
  });
  response.json(battle);
};

const voteBattle = async ({ user, input, now, timeZone }, response) => {
  const vote = { ...input, userId: user.id, date: getLocalDate(now, timeZone) };
  response.json(await castVote(vote, now));
};

module.exports = { getBattle, voteBattle };
