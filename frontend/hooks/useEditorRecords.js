import { keepPreviousData, useMutation, useQueryClient } from '@tanstack/react-query';
import {
  applyDeletedRecord,
  applySavedRecord,
  invalidateRecordType,
} from '../services/editorCache';
import { buildQueryKey } from '../services/queryClient';
import { useAccountId } from './useAccountId';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const OPERATIONS = {
  event: { list: 'listEditorEvents', save: 'saveEvent', delete: 'deleteEvent' },
  band: { list: 'listBands', save: 'saveBand', delete: 'deleteBand' },
  video: { list: 'listVideos', save: 'saveVideo', delete: 'deleteVideo' },
  triviaQuestion: {
    list: 'listTriviaQuestions',
    save: 'saveTriviaQuestion',
    delete: 'deleteTriviaQuestion',
  },
  quote: { list: 'listQuotes', save: 'saveQuote', delete: 'deleteQuote' },
  releaseAlert: {
    list: 'listReleaseAlerts',
    save: 'saveReleaseAlert',
    delete: 'deleteReleaseAlert',
  },
};

const PUBLIC_LIST_OPERATIONS = ['listEvents', 'listBands', 'listVideos'];

// Other editors change the same records, so a console screen fetches its data whenever it opens.
const QUERY_OPTIONS = { isPrivate: true, staleTime: 0 };

// The refusals of a save whose record another editor has changed or deleted.
export const CONFLICT_CODES = ['editConflict', 'notFound'];

export const buildEditorRecordKey = (recordType, id, accountId) =>
  buildQueryKey('getEditorRecord', { recordType, id }, { accountId });

export const useEditorDashboard = () => useApiQuery('getEditorDashboard', {}, QUERY_OPTIONS);

/** `status` filters events. With `upcoming` the list is the Agenda's, which has no search. */
export const useEditorList = (recordType, { searchText, status }) => {
  const [operation, input] =
    status === 'upcoming'
      ? ['listEvents', {}]
      : [OPERATIONS[recordType].list, { searchText, status }];
  return usePagedQuery(operation, input, {
    ...QUERY_OPTIONS,
    isPrivate: !PUBLIC_LIST_OPERATIONS.includes(operation),
    placeholderData: keepPreviousData,
  });
};

/** Shows `listedEvent`, if given, until the current version arrives. */
export const useEditorEvent = (id, listedEvent) =>
  useApiQuery(
    'getEditorRecord',
    { recordType: 'event', id },
    { ...QUERY_OPTIONS, fallbackData: listedEvent },
  );

export const useSaveRecord = (recordType) => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  return useMutation({
    mutationFn: (input) => api.call(OPERATIONS[recordType].save, input),
    onSuccess: (record) => {
      queryClient.setQueryData(buildEditorRecordKey(recordType, record.id, accountId), record);
      applySavedRecord(queryClient, recordType, record);
    },
    onError: async (error, { id }) => {
      if (CONFLICT_CODES.includes(error.code)) {
        const queryKey = buildEditorRecordKey(recordType, id, accountId);
        invalidateRecordType(queryClient, recordType);
        await queryClient.invalidateQueries({ queryKey });
      }
    },
  });
};

export const useDeleteRecord = (recordType) => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.call(OPERATIONS[recordType].delete, { id }),
    onSuccess: ({ id }) => applyDeletedRecord(queryClient, recordType, id),
  });
};

export const useAiReports = () => usePagedQuery('listAiReports', {}, QUERY_OPTIONS);

export const useDeleteAiReport = () =>
  useApiMutation('deleteAiReport', { invalidates: ['listAiReports', 'getEditorDashboard'] });
