import { MAX_EXCLUDED_PAIR_COUNT, buildPairId } from '@estruendo/common/battle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildQueryKey } from '../services/queryClient';
import { REPEATED_VOTE_ERROR, getBattleResult } from '../utils/battleResult';
import { getErrorMessage } from '../utils/errorMessages';
import { useAccountId } from './useAccountId';
import { useApiQuery } from './useApiQuery';
import { usePendingWrites } from './usePendingWrites';
import { useAdapters } from './useServices';
import { useSubmitWrite } from './useSubmitWrite';
import { useToast } from './useToast';
import { useWriteOutcome } from './useWriteOutcome';

const useQueuedPairIds = () =>
  usePendingWrites(({ operation }) => operation === 'voteBattle').map(({ input }) =>
    buildPairId(input.bandAId, input.bandBId),
  );

/** Draws one pair after another; the first includes `bandId`. `drawId` identifies the current one. */
export const useBattleDraw = (bandId) => {
  const { device } = useAdapters();
  const isMember = useAccountId() !== null;
  const queuedPairIds = useQueuedPairIds();
  const [draw, setDraw] = useState(() => ({
    id: device.createId(),
    bandId,
    excludedPairIds: queuedPairIds,
  }));

  const input = {
    bandId: draw.bandId,
    excludedPairIds: draw.excludedPairIds.slice(-MAX_EXCLUDED_PAIR_COUNT).join(',') || undefined,
  };
  // Each request returns another pair, so a draw is fetched once, even if a guest then signs in.
  const query = useApiQuery('getBattle', input, {
    queryKey: buildQueryKey('getBattle', input, { drawId: draw.id }),
    isPrivate: isMember,
    staleTime: Infinity,
    gcTime: 0,
  });

  const drawNextPair = () =>
    setDraw({
      id: device.createId(),
      excludedPairIds: [...draw.excludedPairIds, query.data.pairId].filter(Boolean),
    });

  return { query, drawId: draw.id, drawNextPair };
};

/** The user's vote on `battle`. `result` is getBattleResult's. */
export const useBattleVote = (battle) => {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { showError } = useToast();
  const isMember = useAccountId() !== null;
  const submitWrite = useSubmitWrite();
  const queuedPairIds = useQueuedPairIds();
  const [hasEarlierVote] = useState(battle.hasVotedToday || queuedPairIds.includes(battle.pairId));
  const [voteId] = useState(device.createId);
  const [winnerId, setWinnerId] = useState(null);
  const outcome = useWriteOutcome(voteId);
  const result = getBattleResult({ battle, hasEarlierVote, winnerId, isMember, outcome });

  const submitVote = (bandId) => {
    const input = {
      id: voteId,
      bandAId: battle.bandA.id,
      bandBId: battle.bandB.id,
      winnerId: bandId,
    };
    submitWrite({ operation: 'voteBattle', input }, t('battle.signInReason'));
  };

  const selectBand = (bandId) => {
    if (isMember && result) {
      showError(getErrorMessage(result.error ?? REPEATED_VOTE_ERROR));
      return;
    }
    device.playHaptic();
    setWinnerId(bandId);
    if (isMember) {
      submitVote(bandId);
    }
  };

  return { result, selectBand, submitGuestVote: () => submitVote(winnerId) };
};
