import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import BandRow from '../bands/BandRow';
import EventRow from '../events/EventRow';
import Notice from '../ui/Notice';
import Skeleton, { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import BandCarousel from './BandCarousel';
import FavouritesSection from './FavouritesSection';

const CAROUSEL_BAND_COUNT = 12;
const PREVIEW_ROW_COUNT = 3;

/** The first favourite bands and events of a useFavourites `query`. */
const ProfileFavourites = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();

  if (!query.data) {
    return query.error ? (
      <Notice
        icon="heart-dislike-outline"
        message={t('profile.favouritesFailed')}
        action={{ title: t('actions.retry'), onPress: query.refetch }}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock width={160} height={22} />
        <SkeletonRows rowCount={PREVIEW_ROW_COUNT} />
      </Skeleton>
    );
  }

  const { bands, events } = query.data;
  return (
    <>
      <FavouritesSection
        listName="bands"
        isEmpty={bands.length === 0}
        onShowAll={() => navigation.navigate('FavouriteBands')}
      >
        {isLargeText ? (
          bands.slice(0, PREVIEW_ROW_COUNT).map((band) => <BandRow key={band.id} band={band} />)
        ) : (
          <BandCarousel bands={bands.slice(0, CAROUSEL_BAND_COUNT)} />
        )}
      </FavouritesSection>
      <FavouritesSection
        listName="events"
        isEmpty={events.length === 0}
        onShowAll={() => navigation.navigate('FavouriteEvents')}
      >
        {events.slice(0, PREVIEW_ROW_COUNT).map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </FavouritesSection>
    </>
  );
};

export default ProfileFavourites;
