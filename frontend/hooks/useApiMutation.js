import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateOperations } from '../services/queryClient';
import { useServices } from './useServices';

/**
 * Returns a TanStack Query mutation for an `operation` that needs a connection. After a success,
 * the read operations in `invalidates` are fetched again.
 */
export const useApiMutation = (operation, { invalidates = [] } = {}) => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.call(operation, input),
    onSuccess: () => {
      invalidateOperations(queryClient, invalidates);
    },
  });
};
