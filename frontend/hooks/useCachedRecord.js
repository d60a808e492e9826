import { useQueryClient } from '@tanstack/react-query';
import { findCachedRecord } from '../services/cachedRecords';
import { useApiQuery } from './useApiQuery';

/** Reads one record, showing the newest copy from any cached list while the request runs. */
export const useCachedRecord = (recordType, operation, id) => {
  const queryClient = useQueryClient();
  const query = useApiQuery(operation, { id });
  return { ...query, data: findCachedRecord(queryClient, recordType, id) };
};
