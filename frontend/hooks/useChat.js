import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { clearCachedChat } from '../services/chatCache';
import { groupIntoExchanges } from '../utils/chat';
import { useAiRequest } from './useAiRequest';
import { useAnnouncement } from './useAnnouncement';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useAdapters } from './useServices';

/**
 * `exchanges` is the history, newest first. `pendingQuestion` is `{ text, error }` from the moment
 * that a question is sent until the history has its answer.
 */
export const useChat = () => {
  const { device } = useAdapters();
  const query = usePagedQuery('listChatMessages', {}, { isPrivate: true });
  const { variables: request, data: response, error, sendRequest, reset } = useAiRequest();
  const exchanges = useMemo(() => groupIntoExchanges(query.data ?? []), [query.data]);
  useAnnouncement(response?.text);

  // A refresh of the history can also bring an answer whose response was lost.
  const isUnanswered = request && !response && !exchanges.some(({ id }) => id === request.id);
  return {
    query,
    exchanges,
    pendingQuestion: isUnanswered ? { text: request.text, error } : null,
    isAwaitingAnswer: Boolean(isUnanswered) && !error,
    remainingMessageCount: query.firstPage?.remainingMessageCount,
    sendQuestion: (text) => sendRequest({ id: device.createId(), kind: 'chat', text }),
    discardPendingQuestion: reset,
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
