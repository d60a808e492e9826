import { useTranslation } from 'react-i18next';
import BandRow, { BAND_IMAGE_SIZE } from '../../components/bands/BandRow';
import EventRow from '../../components/events/EventRow';
import { useEmptyFavourites } from '../../components/profile/useEmptyFavourites';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Skeleton, { SkeletonRows } from '../../components/ui/Skeleton';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useFavouriteList } from '../../hooks/useFavouriteList';

const LISTS_BY_SCREEN_NAME = {
  FavouriteBands: {
    listName: 'bands',
    renderItem: ({ item }) => <BandRow band={item} />,
    skeletonProps: { imageSize: BAND_IMAGE_SIZE, lineCount: 2, isRound: true },
  },
  FavouriteEvents: {
    listName: 'events',
    renderItem: ({ item }) => <EventRow event={item} />,
  },
};

const FavouritesScreen = ({ route }) => {
  const { t } = useTranslation();
  const { listName, renderItem, skeletonProps } = LISTS_BY_SCREEN_NAME[route.name];
  const query = useFavouriteList(listName);
  const emptyProps = useEmptyFavourites(listName);
  return (
    <Screen>
      <StackHeader title={t(`profile.${listName}.title`)} />
      <PagedList
        query={query}
        renderItem={renderItem}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={7} {...skeletonProps} />
          </Skeleton>
        }
        empty={<StateView {...emptyProps} />}
      />
    </Screen>
  );
};

export default FavouritesScreen;
