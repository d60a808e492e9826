import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { clearCachedChat } from '../services/chatCache';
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
  const { variables: request, data: response, error, sendRequest, reset } = useAiRequest();
  // The mutation holds only the latest request; these failed before it was sent.
  const [failedQuestions, setFailedQuestions] = useState([]);
  const exchanges = useMemo(() => groupIntoExchanges(query.data ?? []), [query.data]);
  useAnnouncement(response?.text);

  const latestQuestions = request && !response ? [{ ...request, error }] : [];
  // A refresh of the history can also bring an answer whose response was lost.
  const pendingQuestions = [...failedQuestions, ...latestQuestions].filter(
    (question) => !exchanges.some(({ id }) => id === question.id),
  );

  const sendQuestion = (text) => {
    const id = pendingQuestions.find((question) => question.text === text)?.id ?? device.createId();
    setFailedQuestions(pendingQuestions.filter((question) => question.id !== id));
    sendRequest({ id, kind: 'chat', text });
  };

  const discardQuestion = ({ id }) => {
    setFailedQuestions((questions) => questions.filter((question) => question.id !== id));
    if (id === request?.id) {
      reset();
    }
  };

  const discardAllQuestions = () => {
    setFailedQuestions([]);
    reset();
  };

  return {
    query,
    exchanges,
    pendingQuestions,
    isAwaitingAnswer: pendingQuestions.some((question) => !question.error),
    remainingMessageCount: query.firstPage?.remainingMessageCount,
    sendQuestion,
    discardQuestion,
    discardAllQuestions,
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
