import { invalidateOperations } from './queryClient';

// For each record type: the operations that list such records, and the field that holds the list.
const LIST_FIELDS = {
  event: {
    listEvents: 'items',
    listEditorEvents: 'items',
    getBand: 'events',
    searchCatalogue: 'events',
    listFavourites: 'events',
  },
  band: { listBands: 'items', searchCatalogue: 'bands', listFavourites: 'bands' },
  video: { listVideos: 'items', getBand: 'videos', searchCatalogue: 'videos' },
  triviaQuestion: { listTriviaQuestions: 'items' },
  quote: { listQuotes: 'items' },
  releaseAlert: { listReleaseAlerts: 'items', getBand: 'releases' },
};

const DETAIL_OPERATIONS = { event: 'getEvent', band: 'getBand' };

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

// A result keeps its fetch time, which decides when its offline copy expires.
const updateQueries = (queryClient, partialKey, updateData) => {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: partialKey })) {
    if (state.data) {
      queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
    }
  }
};

const updateLists = (queryClient, recordType, updateList) => {
  for (const [operation, field] of Object.entries(LIST_FIELDS[recordType])) {
    const updateResult = (result) => ({ ...result, [field]: updateList(result[field]) });
    updateQueries(queryClient, [operation], (data) =>
      data.pages ? { ...data, pages: data.pages.map(updateResult) } : updateResult(data),
    );
  }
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
  const replaceCopy = (copy) => (copy.id === record.id ? { ...copy, ...record } : copy);
  updateLists(queryClient, recordType, (records) => records.map(replaceCopy));
  if (recordType in DETAIL_OPERATIONS) {
    updateQueries(queryClient, [DETAIL_OPERATIONS[recordType], { id: record.id }], replaceCopy);
  }
  invalidateRecordType(queryClient, recordType);
};

export const applyDeletedRecord = (queryClient, recordType, id) => {
  updateLists(queryClient, recordType, (records) => records.filter((record) => record.id !== id));
  if (recordType in DETAIL_OPERATIONS) {
    queryClient.removeQueries({ queryKey: [DETAIL_OPERATIONS[recordType], { id }] });
  }
  invalidateRecordType(queryClient, recordType);
};
