import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { cacheAiResponse } from '../services/chatCache';
import { invalidateOperations } from '../services/queryClient';
import { isDailyLimitError } from '../utils/aiErrors';
import { useAccountId } from './useAccountId';
import { useServices } from './useServices';

const serializeContent = (request) => JSON.stringify({ ...request, id: null });

/**
 * Returns the mutation of `generateAiResponse`, plus `sendRequest(request, onResponse)`. A request
 * that repeats the last unanswered one is sent with that one's id, so the server counts it once.
 */
export const useAiRequest = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  const unansweredRequestRef = useRef(null);

  const mutation = useMutation({
    mutationFn: (request) => api.call('generateAiResponse', request),
    onSuccess: (response, request) => {
      unansweredRequestRef.current = null;
      return cacheAiResponse(queryClient, { accountId, request, response });
    },
    onError: (error) => {
      if (isDailyLimitError(error)) {
        invalidateOperations(queryClient, ['listChatMessages']);
      }
    },
  });

  const sendRequest = (request, onResponse) => {
    if (serializeContent(request) !== serializeContent(unansweredRequestRef.current)) {
      unansweredRequestRef.current = request;
    }
    mutation.mutate(unansweredRequestRef.current, { onSuccess: onResponse });
  };

  return { ...mutation, sendRequest };
};
