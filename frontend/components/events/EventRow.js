import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/usePushScreen';
import { RADII, SPACING, STACKED_IMAGE_HEIGHT, useTheme } from '../../theme';
import { formatLineup, formatShortEventDate } from '../../utils/eventText';
import FavouriteButton from '../favourites/FavouriteButton';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Column from '../ui/Column';
import Touchable from '../ui/Touchable';
import EventBadge, { getEventBadgeName } from './EventBadge';

/** By default a tap opens the event and `action` is its heart. */
const EventRow = ({ event, action, onPress }) => {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { isLargeText } = useTheme();
  const date = formatShortEventDate(event);
  const lineup = formatLineup(event.bands) || event.venue;
  const badgeName = getEventBadgeName(event);
  const labelParts = [
    event.name,
    date,
    badgeName && t(`events.badges.${badgeName}`),
    lineup,
    event.city,
  ];

  return (
    <View style={styles.row}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress ?? (() => pushScreen('EventDetail', { id: event.id }))}
        style={[styles.summary, isLargeText && styles.stackedSummary]}
      >
        <Artwork
          imageUrl={event.imageUrl}
          recordId={event.id}
          style={isLargeText ? styles.wideImage : styles.image}
        />
        <Column isFlexible>
          <View style={styles.dateLine}>
            <AppText variant="overline" color="accent">
              {date}
            </AppText>
            <EventBadge event={event} />
          </View>
          <AppText variant="title" maxLineCount={2}>
            {event.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxLineCount={2}>
            {lineup}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxLineCount={1}>
            {event.city}
          </AppText>
        </Column>
      </Touchable>
      <View style={isLargeText && styles.actionOverImage}>
        {action ?? (
          <FavouriteButton
            targetType="event"
            target={event}
            variant={isLargeText ? 'overlay' : 'plain'}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: SPACING.xl },
  image: { width: 80, height: 80, borderRadius: RADII.image },
  wideImage: { height: STACKED_IMAGE_HEIGHT, borderRadius: RADII.image },
  dateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginBottom: 2,
  },
  actionOverImage: { position: 'absolute', top: 14, right: SPACING.sm },
});

export default memo(EventRow);
