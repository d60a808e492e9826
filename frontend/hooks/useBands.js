import { keepPreviousData } from '@tanstack/react-query';
import { applyNewerCopies, selectUpcomingEvents } from '../utils/agenda';
import { selectBands } from '../utils/offlineSearch';
import { useApiQuery } from './useApiQuery';
import { useCachedBands, useCachedRecords } from './useCachedRecords';
import { useIsOffline } from './useIsOffline';
import { useNow } from './useNow';
import { usePagedQuery } from './usePagedQuery';

/** `filters` is `{ country, city, searchText }`. Offline, new filters run over the cached bands. */
export const useBandList = (filters) => {
  const isOffline = useIsOffline();
  const cachedBands = useCachedBands();
  const query = usePagedQuery('listBands', filters, {
    placeholderData: isOffline ? undefined : keepPreviousData,
  });
  const cachedMatches = isOffline && !query.data ? selectBands(cachedBands, filters) : [];
  return cachedMatches.length > 0 ? { ...query, data: cachedMatches } : query;
};

/** Returns `[{ country, cities }]`. */
export const useBandCountries = () => useApiQuery('getBandFilters').data?.countries ?? [];

/** `isPartial` is true while `data` holds only what cached lists and lineups know of the band. */
export const useBand = (id) => {
  const now = useNow();
  const cachedEvents = useCachedRecords('event');
  const cachedBand = useCachedBands().find((band) => band.id === id);
  const query = useApiQuery('getBand', { id });
  const band = query.data ?? (cachedBand && { ...cachedBand, videos: [], news: [], releases: [] });
  const events = query.data ? applyNewerCopies(query.data.events, cachedEvents) : cachedEvents;
  return {
    ...query,
    data: band && { ...band, events: selectUpcomingEvents(events, { bandId: id }, now) },
    isPartial: !query.data,
  };
};
