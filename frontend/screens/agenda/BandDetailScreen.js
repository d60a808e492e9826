import { useTranslation } from 'react-i18next';
import BandActions from '../../components/bands/BandActions';
import { BandEventsSection, BandReleasesSection } from '../../components/bands/BandSections';
import NewsSection from '../../components/news/NewsSection';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import Column from '../../components/ui/Column';
import HeroScreen from '../../components/ui/HeroScreen';
import HeroStateScreen from '../../components/ui/HeroStateScreen';
import IconButton from '../../components/ui/IconButton';
import PosterText from '../../components/ui/PosterText';
import { hasContent } from '../../components/ui/QueryState';
import RefreshNotice from '../../components/ui/RefreshNotice';
import Skeleton, { SkeletonRows } from '../../components/ui/Skeleton';
import VideosSection from '../../components/videos/VideosSection';
import { useBand } from '../../hooks/useBands';
import { useShareCard } from '../../hooks/useShareCard';
import { formatGenre, formatGenres, formatLocation, joinDetails } from '../../utils/catalogueText';

const BandDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const shareCard = useShareCard();
  const query = useBand(route.params.id);
  if (!hasContent(query)) {
    return <HeroStateScreen query={query} />;
  }

  const { events, releases, videos, news, ...band } = query.data;
  const image = { imageUrl: band.imageUrl, recordId: band.id };
  const origin = joinDetails(
    formatLocation(band),
    band.formedYear && t('bands.since', { year: band.formedYear }),
  );

  const shareBand = () =>
    shareCard({
      message: t('bands.shareMessage', { name: band.name, origin }),
      card: { image, overline: formatGenres(band.genres), title: band.name, body: origin },
    });

  return (
    <HeroScreen
      image={image}
      heroContent={<PosterText isHeading title={band.name} titleVariant="poster" detail={origin} />}
      renderActions={(variant) => (
        <IconButton
          variant={variant}
          icon="share-outline"
          label={t('bands.share')}
          onPress={shareBand}
        />
      )}
    >
      <Column gap="sm">
        <RefreshNotice query={query} />
        <ChipRow>
          {band.genres.map((genre) => (
            <Chip key={genre} title={formatGenre(genre)} />
          ))}
        </ChipRow>
        <BandActions band={band} />
      </Column>
      {(events.length > 0 || !query.isPartial) && (
        <BandEventsSection bandId={band.id} events={events} />
      )}
      {releases.length > 0 && <BandReleasesSection releases={releases} />}
      {videos.length > 0 && <VideosSection title={t('tabs.videos')} videos={videos} />}
      {news.length > 0 && <NewsSection news={news} />}
      {query.isPartial && query.isFetching && (
        <Skeleton>
          <SkeletonRows rowCount={2} />
        </Skeleton>
      )}
    </HeroScreen>
  );
};

export default BandDetailScreen;
