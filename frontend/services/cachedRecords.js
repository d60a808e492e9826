import { compareStrings } from '@estruendo/common/text';

/** For each record type: the operations that list such records, and the field that holds the list. */
export const LIST_FIELDS = {
  event: {
    listEvents: 'items',
    listEditorEvents: 'items',
    getBand: 'events',
    searchCatalogue: 'events',
    listFavourites: 'events',
  },
  band: { listBands: 'items', searchCatalogue: 'bands', listFavourites: 'bands' },
  newsItem: { listNews: 'items', getBand: 'news', searchCatalogue: 'news' },
  video: { listVideos: 'items', getBand: 'videos', searchCatalogue: 'videos' },
  triviaQuestion: { listTriviaQuestions: 'items' },
  quote: { listQuotes: 'items' },
  releaseAlert: { listReleaseAlerts: 'items', getBand: 'releases' },
};

/** The record type of each operation whose result is one record. */
export const DETAIL_RECORD_TYPES = { getEvent: 'event', getBand: 'band', getNewsItem: 'newsItem' };

const isDetailQuery = ({ queryKey }, recordType) => DETAIL_RECORD_TYPES[queryKey[0]] === recordType;

const getListField = ({ queryKey }, recordType) => LIST_FIELDS[recordType][queryKey[0]];

const findSourceQueries = (queryClient, recordType) =>
  queryClient.getQueryCache().findAll({
    predicate: (query) =>
      query.state.data && (isDetailQuery(query, recordType) || getListField(query, recordType)),
  });

const readRecords = (query, recordType) => {
  const { data } = query.state;
  return isDetailQuery(query, recordType)
    ? [data]
    : (data.pages ?? [data]).flatMap((result) => result[getListField(query, recordType)]);
};

/** Keeps one record for each id: the last one, at the index of the first. */
export const removeDuplicates = (records) => [
  ...new Map(records.map((record) => [record.id, record])).values(),
];

/** Returns the newest copy of each cached record of `recordType`, by `updatedAt` and fetch time. */
export const listCachedRecords = (queryClient, recordType) =>
  removeDuplicates(
    findSourceQueries(queryClient, recordType)
      .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
      .flatMap((query) => readRecords(query, recordType))
      .sort((first, second) => compareStrings(first.updatedAt ?? '', second.updatedAt ?? '')),
  );

/** Returns a string that changes whenever a cached record of `recordType` may have changed. */
export const getCacheVersion = (queryClient, recordType) =>
  findSourceQueries(queryClient, recordType)
    .map(({ queryHash, state }) => `${queryHash}${state.dataUpdateCount}`)
    .join();

/** Applies `updateRecords(records)` to each cached result that holds the record with `id`. */
const updateCachedCopies = (queryClient, recordType, id, updateRecords) => {
  const queries = findSourceQueries(queryClient, recordType).filter((query) =>
    readRecords(query, recordType).some((record) => record.id === id),
  );
  for (const query of queries) {
    const { data, dataUpdatedAt } = query.state;
    const field = getListField(query, recordType);
    const updateResult = (result) =>
      field ? { ...result, [field]: updateRecords(result[field]) } : updateRecords([result])[0];
    const nextData = data.pages
      ? { ...data, pages: data.pages.map(updateResult) }
      : updateResult(data);
    if (nextData) {
      // A result keeps its fetch time, which decides when its offline copy expires.
      queryClient.setQueryData(query.queryKey, nextData, { updatedAt: dataUpdatedAt });
    } else {
      // Removing the query instead would make an open screen request it again, without end.
      query.setState({ data: undefined });
    }
  }
};

export const replaceCachedRecord = (queryClient, recordType, record) =>
  updateCachedCopies(queryClient, recordType, record.id, (copies) =>
    copies.map((copy) => (copy.id === record.id ? { ...copy, ...record } : copy)),
  );

export const removeCachedRecord = (queryClient, recordType, id) =>
  updateCachedCopies(queryClient, recordType, id, (copies) =>
    copies.filter((copy) => copy.id !== id),
  );
