const getPageItems = (data) => data.pages.flatMap((page) => page.items);

// For each record type: the operations whose results contain such records, and where.
const RECORD_SOURCES = {
  event: {
    getEvent: (event) => [event],
    listEvents: getPageItems,
    getBand: (band) => band.events,
    searchCatalogue: (results) => results.events,
    listFavourites: (favourites) => favourites.events,
  },
  band: {
    listBands: getPageItems,
    searchCatalogue: (results) => results.bands,
    listFavourites: (favourites) => favourites.bands,
  },
  newsItem: {
    getNewsItem: (newsItem) => [newsItem],
    listNews: getPageItems,
    getBand: (band) => band.news,
    searchCatalogue: (results) => results.news,
  },
};

/** Returns the most recently fetched copy of each cached record of `recordType`. */
export const listCachedRecords = (queryClient, recordType) => {
  const sources = RECORD_SOURCES[recordType];
  const records = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey, state }) => queryKey[0] in sources && Boolean(state.data) })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ queryKey, state }) => sources[queryKey[0]](state.data));
  return [...new Map(records.map((record) => [record.id, record])).values()];
};

export const findCachedRecord = (queryClient, recordType, id) =>
  listCachedRecords(queryClient, recordType).find((record) => record.id === id);

/** Returns the cached band with `id`, or else what a cached event's lineup knows of it. */
export const findCachedBand = (queryClient, id) =>
  findCachedRecord(queryClient, 'band', id) ??
  listCachedRecords(queryClient, 'event')
    .flatMap((event) => event.bands)
    .find((band) => band.id === id);
