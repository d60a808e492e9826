import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { refreshPages } from '../services/queryClient';
import {
  applyEventStatus,
  applyNewerCopies,
  listEventCountries,
  selectFavouriteEvents,
  selectUpcomingEvents,
  toEventListInput,
} from '../utils/agenda';
import { getLocalDate } from '../utils/dates';
import { useApiQuery, useQueryOptions } from './useApiQuery';
import { useCachedRecord, useCachedRecords } from './useCachedRecords';
import { useFavourites } from './useFavourites';
import { useIsOffline } from './useIsOffline';
import { useNow, useToday } from './useNow';
import { usePagedQuery } from './usePagedQuery';

const getListOptions = (input) => ({ isPrivate: Boolean(input.favouritesOnly) });

/**
 * Lists the upcoming events for `filters`. Until the server answers, and while it cannot, the
 * filters run over the cached events.
 */
export const useEventList = (filters) => {
  const now = useNow();
  const isOffline = useIsOffline();
  const { data: favourites, hasPendingFavourites } = useFavourites();
  const cachedEvents = useCachedRecords('event');
  const input = toEventListInput(filters, getLocalDate(now));
  const query = usePagedQuery('listEvents', input, getListOptions(input));
  if (input.favouritesOnly && !favourites && !query.data) {
    return query;
  }

  // The server's list lacks the favourites that were added after it was fetched.
  const isIncomplete =
    input.favouritesOnly && favourites && (hasPendingFavourites || query.isInvalidated);
  const knownEvents =
    query.data && !isIncomplete ? applyNewerCopies(query.data, cachedEvents) : cachedEvents;
  const events = selectUpcomingEvents(
    input.favouritesOnly && favourites
      ? selectFavouriteEvents(knownEvents, favourites)
      : knownEvents,
    input,
    now,
  );

  const hasCachedAnswer = (isOffline ? cachedEvents : events).length > 0;
  return { ...query, data: query.data || hasCachedAnswer ? events : undefined };
};

/** Fetches the list for `filters` once a day, unless a screen has fetched it that day. */
export const useEventListPrefetch = (filters) => {
  const queryClient = useQueryClient();
  const today = useToday();
  const isOffline = useIsOffline();
  const input = toEventListInput(filters, today);
  const options = useQueryOptions('listEvents', input, getListOptions(input));

  const prefetchEvents = useEffectEvent(() => {
    const query = queryClient.getQueryCache().find({ queryKey: options.queryKey });
    if (!query || (!query.isActive() && getLocalDate(query.state.dataUpdatedAt) !== today)) {
      refreshPages(queryClient, options);
    }
  });
  useEffect(() => {
    if (!isOffline) {
      prefetchEvents();
    }
  }, [today, isOffline]);
};

export const useEvent = (id) => {
  const now = useNow();
  const query = useCachedRecord('event', 'getEvent', id);
  return { ...query, data: query.data && applyEventStatus(query.data, now) };
};

/** Returns `[{ country, cities }]` for the Agenda's filters. */
export const useEventCountries = () => {
  const cachedEvents = useCachedRecords('event');
  return useApiQuery('getEventFilters').data?.countries ?? listEventCountries(cachedEvents);
};

/** Returns the member's next scheduled favourite event, if any. */
export const useNextFavouriteEvent = () =>
  useFavourites().data?.events.find((event) => event.status === 'scheduled');
