import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { clearCachedChat } from '../services/chatCache';
import {
  addChatQuestion,
  clearChatQuestions,
  removeChatQuestion,
  selectChatQuestions,
  setChatQuestionError,
} from '../store/chatQuestionsSlice';
import { groupIntoExchanges } from '../utils/chat';
import { useAiRequest } from './useAiRequest';
import { useAnnouncement } from './useAnnouncement';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useAdapters } from './useServices';

/**
 * `exchanges` is the history, newest first. Each of `pendingQuestions` is `{ id, text, error }`,
 * from the moment that it is sent until it is discarded or the history has its answer.
 */
export const useChat = () => {
  const { device } = useAdapters();
  const query = usePagedQuery('listChatMessages', {}, { isPrivate: true });
  const dispatch = useDispatch();
  const { data: response, mutateAsync } = useAiRequest();
  const exchanges = useMemo(() => groupIntoExchanges(query.data ?? []), [query.data]);
  useAnnouncement(response?.text);

  // A refresh of the history can also bring an answer whose response was lost.
  const pendingQuestions = useSelector(selectChatQuestions).filter(
    (question) => !exchanges.some(({ id }) => id === question.id),
  );

  const sendQuestion = (text) => {
    const id = pendingQuestions.find((question) => question.text === text)?.id ?? device.createId();
    dispatch(addChatQuestion({ id, text }));
    mutateAsync({ id, kind: 'chat', text }).then(
      () => dispatch(removeChatQuestion(id)),
      ({ code }) => dispatch(setChatQuestionError({ id, error: { code } })),
    );
  };

  return {
    query,
    exchanges,
    pendingQuestions,
    isAwaitingAnswer: pendingQuestions.some((question) => !question.error),
    remainingMessageCount: query.firstPage?.remainingMessageCount,
    sendQuestion,
    discardQuestion: ({ id }) => dispatch(removeChatQuestion(id)),
    discardAllQuestions: () => dispatch(clearChatQuestions()),
  };
};

/** Returns the mutation of `deleteChatMessages`, plus `clearChat(onCleared)`. */
export const useClearChat = () => {
  const queryClient = useQueryClient();
  const mutation = useApiMutation('deleteChatMessages', { invalidates: ['listChatMessages'] });
  const clearChat = (onCleared) =>
    mutation.mutate(
      {},
      {
        onSuccess: () => {
          clearCachedChat(queryClient);
          onCleared();
        },
      },
    );
  return { ...mutation, clearChat };
};
