import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import BandRow from '../bands/BandRow';
import EventRow from '../events/EventRow';
import NewsRow from '../news/NewsRow';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Grid from '../ui/Grid';
import Section from '../ui/Section';
import VideoCard from '../videos/VideoCard';

const PREVIEW_RESULT_COUNT = 4;

const ResultSection = ({ title, records, Layout = Column, renderRecord }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) {
    return null;
  }
  const visibleRecords = isExpanded ? records : records.slice(0, PREVIEW_RESULT_COUNT);
  const action = {
    title: t('actions.showMore'),
    label: `${t('actions.showMore')}: ${title}`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section title={title}>
      <Layout>{visibleRecords.map(renderRecord)}</Layout>
      {visibleRecords.length < records.length && <Button variant="subtle" isCompact {...action} />}
    </Section>
  );
};

/** `results` is the result of `searchCatalogue`. */
const SearchResults = ({ results }) => {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <ResultSection
        title={t('bands.title')}
        records={results.bands}
        renderRecord={(band) => <BandRow key={band.id} band={band} />}
      />
      <ResultSection
        title={t('search.events')}
        records={results.events}
        renderRecord={(event) => <EventRow key={event.id} event={event} />}
      />
      <ResultSection
        title={t('tabs.news')}
        records={results.news}
        renderRecord={(item) => <NewsRow key={item.id} newsItem={item} now={now} />}
      />
      <ResultSection
        title={t('tabs.videos')}
        records={results.videos}
        Layout={Grid}
        renderRecord={(video) => <VideoCard key={video.id} video={video} />}
      />
    </>
  );
};

export default SearchResults;
