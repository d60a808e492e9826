import { useEffect, useEffectEvent, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRoundWrite, createRound, reduceRound } from '../utils/triviaRound';
import { useAccountId } from './useAccountId';
import { useAdapters } from './useServices';
import { useSubmitWrite } from './useSubmitWrite';
import { useWriteOutcome } from './useWriteOutcome';

/** Plays `questions` once. The last answer saves a member's round and calls `onFinish`. */
export const useTriviaRound = ({ questions, timeLimitMs, onFinish }) => {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const isMember = useAccountId() !== null;
  const submitWrite = useSubmitWrite();
  const getNowMs = () => device.getNow().getTime();
  const [round, dispatch] = useReducer(reduceRound, null, () =>
    createRound({ id: device.createId(), questions, timeLimitMs, nowMs: getNowMs() }),
  );
  const saveOutcome = useWriteOutcome(round.id);

  const saveRound = () => submitWrite(buildRoundWrite(round), t('trivia.signInReason'));

  const finishRound = useEffectEvent(() => {
    if (isMember) {
      saveRound();
    }
    onFinish();
  });
  useEffect(() => {
    if (round.finishedAt) {
      finishRound();
    }
  }, [round.finishedAt]);

  const answerQuestion = (optionIndex) => {
    device.playHaptic();
    dispatch({ type: 'answer', optionIndex, nowMs: getNowMs() });
  };

  const advanceQuestion = () => dispatch({ type: 'advance', nowMs: getNowMs() });

  return { round, saveOutcome, answerQuestion, advanceQuestion, saveRound };
};
