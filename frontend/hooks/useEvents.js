import { useQueryClient } from '@tanstack/react-query';
import { listCachedRecords } from '../services/cachedRecords';
import {
  applyEventStatus,
  listEventCountries,
  selectFavouriteEvents,
  selectUpcomingEvents,
  toEventListInput,
} from '../utils/agenda';
import { getLocalDate } from '../utils/dates';
import { useApiQuery } from './useApiQuery';
import { useCachedRecord } from './useCachedRecord';
import { useFavourites } from './useFavourites';
import { useIsOffline } from './useIsOffline';
import { useNow } from './useNow';
import { usePagedQuery } from './usePagedQuery';

/**
 * Lists the upcoming events for `filters`. Until the server answers, and while it cannot, the
 * filters run over the cached events.
 */
export const useEventList = (filters) => {
  const queryClient = useQueryClient();
  const now = useNow();
  const isOffline = useIsOffline();
  const favourites = useFavourites().data;
  const input = toEventListInput(filters, getLocalDate(now));
  const query = usePagedQuery('listEvents', input, { isPrivate: Boolean(input.favouritesOnly) });

  const knownEvents = query.data ?? listCachedRecords(queryClient, 'event');
  const events = selectUpcomingEvents(
    input.favouritesOnly && favourites
      ? selectFavouriteEvents(
          [...listCachedRecords(queryClient, 'event'), ...knownEvents],
          favourites,
        )
      : knownEvents,
    input,
    now,
  );

  const canUseCache = !input.favouritesOnly || Boolean(favourites);
  const hasCachedAnswer = canUseCache && (isOffline ? knownEvents : events).length > 0;
  return { ...query, data: query.data || hasCachedAnswer ? events : undefined };
};

export const useEvent = (id) => {
  const now = useNow();
  const query = useCachedRecord('event', 'getEvent', id);
  return { ...query, data: query.data && applyEventStatus(query.data, now) };
};

/** Returns `[{ country, cities }]` for the Agenda's filters. */
export const useEventCountries = () => {
  const queryClient = useQueryClient();
  const { data } = useApiQuery('getEventFilters');
  return data?.countries ?? listEventCountries(listCachedRecords(queryClient, 'event'));
};

/** Returns the member's next scheduled favourite event, if any. */
export const useNextFavouriteEvent = () =>
  useFavourites().data?.events.find((event) => event.status === 'scheduled');
