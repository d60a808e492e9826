import { LIST_FIELDS, removeCachedRecord, replaceCachedRecord } from './cachedRecords';
import { invalidateOperations } from './queryClient';

// The other operations whose results depend on each record type.
const DEPENDENT_OPERATIONS = {
  event: ['getEvent', 'getEventFilters'],
  band: [
    'getBand',
    'getBandFilters',
    'getBattle',
    'getEvent',
    'listEvents',
    'listEditorEvents',
    'listVideos',
    'listReleaseAlerts',
  ],
  video: [],
  triviaQuestion: ['getTriviaQuestions'],
  quote: ['getQuote'],
  releaseAlert: [],
};

export const invalidateRecordType = (queryClient, recordType) => {
  invalidateOperations(queryClient, [
    ...Object.keys(LIST_FIELDS[recordType]),
    ...DEPENDENT_OPERATIONS[recordType],
    'getEditorDashboard',
  ]);
};

/** Replaces each cached copy of `record`, also in the results that are not fetched again now. */
export const applySavedRecord = (queryClient, recordType, record) => {
  replaceCachedRecord(queryClient, recordType, record);
  invalidateRecordType(queryClient, recordType);
};

export const applyDeletedRecord = (queryClient, recordType, id) => {
  removeCachedRecord(queryClient, recordType, id);
  invalidateRecordType(queryClient, recordType);
};
