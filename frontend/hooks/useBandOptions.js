import { compareNames, matchesSearchText } from '@estruendo/common/text';
import { useQueryClient } from '@tanstack/react-query';
import { listCachedRecords } from '../services/cachedRecords';
import { useBandList } from './useBands';
import { useFavourites } from './useFavourites';
import { useIsOffline } from './useIsOffline';

/**
 * Returns the `listBands` query for `searchText`, with its matches divided into `favouriteBands`
 * and `otherBands`. Offline, the search runs over the cached bands.
 */
export const useBandOptions = (searchText) => {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const query = useBandList({ searchText });
  const selectMatches = (bands) =>
    bands
      .filter((band) => matchesSearchText([band.name, band.city], searchText ?? ''))
      .sort((first, second) => compareNames(first.name, second.name));

  const favouriteBands = selectMatches(useFavourites().data?.bands ?? []);
  const favouriteIds = new Set(favouriteBands.map((band) => band.id));
  const catalogueBands = isOffline
    ? selectMatches(listCachedRecords(queryClient, 'band'))
    : (query.data ?? []);
  const otherBands = catalogueBands.filter((band) => !favouriteIds.has(band.id));
  return { ...query, favouriteBands, otherBands };
};
