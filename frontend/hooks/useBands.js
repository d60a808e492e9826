import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { findCachedBand, listCachedRecords } from '../services/cachedRecords';
import { selectUpcomingEvents } from '../utils/agenda';
import { useApiQuery } from './useApiQuery';
import { useNow } from './useNow';
import { usePagedQuery } from './usePagedQuery';

/** `filters` is `{ country, city, searchText }`. */
export const useBandList = (filters) =>
  usePagedQuery('listBands', filters, { placeholderData: keepPreviousData });

/** Returns `[{ country, cities }]`. */
export const useBandCountries = () => useApiQuery('getBandFilters').data?.countries ?? [];

const buildPartialBand = (queryClient, id) => {
  const band = findCachedBand(queryClient, id);
  const events = listCachedRecords(queryClient, 'event');
  return band && { ...band, events, videos: [], news: [], releases: [] };
};

/** `isPartial` is true while `data` holds only what cached lists and lineups know of the band. */
export const useBand = (id) => {
  const queryClient = useQueryClient();
  const now = useNow();
  const query = useApiQuery('getBand', { id });
  const band = query.data ?? buildPartialBand(queryClient, id);
  return {
    ...query,
    data: band && { ...band, events: selectUpcomingEvents(band.events, { bandId: id }, now) },
    isPartial: !query.data,
  };
};
