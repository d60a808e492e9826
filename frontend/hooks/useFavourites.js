import { MINUTE_MS } from '@estruendo/common/durations';
import { compareEvents } from '@estruendo/common/events';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FAVOURITE_LIST_NAMES } from '../services/writes/favouriteWrites';
import { applyEventStatus } from '../utils/agenda';
import { useApiQuery, useQueryOptions } from './useApiQuery';
import { useNow } from './useNow';
import { usePendingWrites } from './usePendingWrites';
import { useAdapters } from './useServices';
import { useSubmitWrite } from './useSubmitWrite';

// The list costs two reads a favourite, and the member's own changes reach it without a request.
const QUERY_OPTIONS = { isPrivate: true, staleTime: 15 * MINUTE_MS };

const NO_FAVOURITES = { bands: [], events: [] };

const isFavouriteWrite = (write) => write.operation === 'toggleFavourite';

const sortFavouriteEvents = (events, now) => {
  const sortedEvents = events.map((event) => applyEventStatus(event, now)).sort(compareEvents);
  const isPast = (event) => event.status === 'past';
  return [
    ...sortedEvents.filter((event) => !isPast(event)),
    ...sortedEvents.filter(isPast).reverse(),
  ];
};

/** `data` is `{ bands, events }`, with the upcoming events first and then the past ones. */
export const useFavourites = () => {
  const now = useNow();
  const hasPendingFavourites = usePendingWrites(isFavouriteWrite).length > 0;
  const query = useApiQuery(
    'listFavourites',
    {},
    { ...QUERY_OPTIONS, fallbackData: hasPendingFavourites ? NO_FAVOURITES : undefined },
  );
  const data = useMemo(
    () => query.data && { ...query.data, events: sortFavouriteEvents(query.data.events, now) },
    [query.data, now],
  );
  return { ...query, data, hasPendingFavourites };
};

/** Returns `{ isFavourite, toggleFavourite }`. It renders again only when `target` changes. */
export const useFavourite = (targetType, target) => {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const submitWrite = useSubmitWrite();

  const { data: isStoredFavourite = false } = useQuery({
    ...useQueryOptions('listFavourites', {}, QUERY_OPTIONS),
    select: (favourites) =>
      favourites[FAVOURITE_LIST_NAMES[targetType]].some(({ id }) => id === target.id),
    // Rows mount while a list scrolls; none of them is a reason to ask again.
    refetchOnMount: false,
    retryOnMount: false,
  });
  const pendingWrites = usePendingWrites(
    (write) =>
      isFavouriteWrite(write) &&
      write.input.targetType === targetType &&
      write.input.targetId === target.id,
  );
  const isFavourite =
    pendingWrites[pendingWrites.length - 1]?.input.isFavourite ?? isStoredFavourite;

  const toggleFavourite = () => {
    device.playHaptic();
    const input = { targetType, targetId: target.id, isFavourite: !isFavourite };
    submitWrite(
      { operation: 'toggleFavourite', input, preview: target },
      t('favourites.signInReason', { name: target.name }),
    );
  };

  return { isFavourite, toggleFavourite };
};
