import { compareNames } from '@estruendo/common/text';
import { selectBands } from '../utils/offlineSearch';
import { useBandList } from './useBands';
import { useFavourites } from './useFavourites';

/** Returns useBandList's query, with its matches divided into `favouriteBands` and `otherBands`. */
export const useBandOptions = (searchText) => {
  const query = useBandList({ searchText });
  const favouriteBands = selectBands(useFavourites().data?.bands ?? [], { searchText }).sort(
    (first, second) => compareNames(first.name, second.name),
  );
  const favouriteIds = new Set(favouriteBands.map((band) => band.id));
  const otherBands = (query.data ?? []).filter((band) => !favouriteIds.has(band.id));
  return { ...query, favouriteBands, otherBands };
};
