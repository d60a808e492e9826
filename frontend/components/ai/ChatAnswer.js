import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePushScreen } from '../../hooks/usePushScreen';
import { RADII, SPACING, createUseStyles } from '../../theme';
import { formatGenres, joinDetails } from '../../utils/catalogueText';
import { formatShortEventDate } from '../../utils/eventText';
import { getEventBadgeName } from '../events/EventBadge';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import { AnswerBubble } from './ChatBubble';
import ReportButton from './ReportButton';

const IMAGE_SIZE = 44;

/** The assistant's message, with a card for each band and event that it names. */
const ChatAnswer = ({ question, answer }) => {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();

  const formatEventDetail = (event) => {
    const badgeName = getEventBadgeName(event);
    const badge = badgeName && t(`events.badges.${badgeName}`);
    return joinDetails(badge, formatShortEventDate(event), event.city);
  };

  return (
    <View style={[styles.answer, !isNarrowScreen && styles.row]}>
      <AnswerBubble style={styles.bubble}>
        <AppText selectable>{answer.text}</AppText>
        {answer.bands.map((band) => (
          <ListRow
            key={band.id}
            leading={<Avatar imageUrl={band.imageUrl} recordId={band.id} size={IMAGE_SIZE} />}
            title={band.name}
            detail={joinDetails(formatGenres(band.genres.slice(0, 1)), band.city)}
            onPress={() => pushScreen('BandDetail', { id: band.id })}
            style={styles.card}
          />
        ))}
        {answer.events.map((event) => (
          <ListRow
            key={event.id}
            leading={<Artwork imageUrl={event.imageUrl} recordId={event.id} style={styles.image} />}
            title={event.name}
            detail={formatEventDetail(event)}
            onPress={() => pushScreen('EventDetail', { id: event.id })}
            style={styles.card}
          />
        ))}
      </AnswerBubble>
      <ReportButton responseId={answer.id} label={t('assistant.report', { question })} />
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  answer: { alignItems: 'flex-end' },
  row: { flexDirection: 'row' },
  bubble: { width: '100%', flexShrink: 1 },
  card: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.image,
    backgroundColor: colors.surfaceRaised,
  },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: RADII.badge },
}));

export default memo(ChatAnswer);
