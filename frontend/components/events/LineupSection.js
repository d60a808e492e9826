import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BandRow from '../bands/BandRow';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Section from '../ui/Section';

// A festival can have 200 bands, and mounting them all would delay the screen.
const INITIAL_BAND_COUNT = 20;

const LineupSection = ({ bands }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleBands = isExpanded ? bands : bands.slice(0, INITIAL_BAND_COUNT);
  return (
    <Section title={t('events.lineup')}>
      <Column>
        {visibleBands.map((band) => (
          <BandRow key={band.id} band={band} />
        ))}
      </Column>
      {visibleBands.length < bands.length && (
        <Button
          variant="subtle"
          title={t('events.showLineup', { bandCount: bands.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
};

export default LineupSection;
