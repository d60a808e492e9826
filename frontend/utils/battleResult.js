export const REPEATED_VOTE_ERROR = { code: 'alreadyVotedToday' };

const addVote = ({ bandA, voteCountA, voteCountB }, winnerId) =>
  winnerId === bandA.id
    ? { voteCountA: voteCountA + 1, voteCountB }
    : { voteCountA, voteCountB: voteCountB + 1 };

/**
 * Returns `{ totals, winnerId?, isCounted?, error? }`, or null while the user can still vote.
 * `totals` includes a member's vote at once; `outcome` then brings the server's totals or refusal.
 */
export const getBattleResult = ({ battle, hasEarlierVote, winnerId, isMember, outcome }) => {
  const error = hasEarlierVote ? REPEATED_VOTE_ERROR : outcome.error;
  if (error) {
    return { totals: battle, error };
  }
  if (!winnerId) {
    return null;
  }
  const totals = isMember ? (outcome.result ?? addVote(battle, winnerId)) : battle;
  return { totals, winnerId, isCounted: isMember };
};
