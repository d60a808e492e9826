import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenNotification } from '../../hooks/useNotifications';
import { useToast } from '../../hooks/useToast';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import { formatAge } from '../../utils/dates';
import { getNotificationRoute } from '../../utils/notificationMessages';
import { describeNotification } from '../../utils/notificationText';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export const NOTIFICATION_IMAGE_SIZE = 64;

const APPEARANCES = {
  newEvent: { icon: 'ticket' },
  newEvents: { icon: 'ticket' },
  eventRescheduled: { icon: 'calendar', color: 'warning' },
  eventPostponed: { icon: 'pause', color: 'warning' },
  eventChanged: { icon: 'swap-horizontal', color: 'warning' },
  eventCancelled: { icon: 'close-circle', color: 'danger' },
  eventRestored: { icon: 'checkmark-circle', color: 'success' },
  newRelease: { icon: 'disc', artwork: 'vinyl-crimson' },
  releaseRescheduled: { icon: 'calendar', color: 'warning', artwork: 'vinyl-cobalt' },
};

const NotificationRow = ({ notification, now }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, isExtraLargeText } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const { showInfo } = useToast();
  const openNotification = useOpenNotification();
  const { id, kind, isRead, eventId, imageUrl, createdAt } = notification;
  const { icon = 'notifications', color = 'accent', artwork } = APPEARANCES[kind] ?? {};
  const { label, subject, lines } = describeNotification(notification);
  const age = formatAge(createdAt, now);
  const labelParts = [subject, label, ...lines, age, !isRead && t('inbox.unread')];

  const handlePress = () => {
    const route = getNotificationRoute(notification);
    openNotification({ route, notificationId: isRead ? null : id });
    if (!route) {
      showInfo(t('inbox.nothingToOpen'));
    }
  };

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={handlePress}
      style={[
        styles.row,
        !isRead && styles.unreadRow,
        isLargeText && styles.stackedRow,
        isExtraLargeText && styles.wideRow,
      ]}
    >
      <View>
        <Artwork
          imageUrl={imageUrl}
          recordId={eventId ?? id}
          artwork={artwork}
          style={styles.image}
        />
        <View style={styles.kindIcon}>
          <Icon name={icon} size={15} color={color} />
        </View>
      </View>
      <Column isFlexible style={styles.text}>
        <View style={!isNarrowScreen && styles.heading}>
          <AppText variant="overline" color={color} style={styles.label}>
            {label}
          </AppText>
          <View style={styles.status}>
            <AppText variant="caption" color="textSecondary">
              {age}
            </AppText>
            {!isRead && <View style={styles.unreadMark} />}
          </View>
        </View>
        <AppText variant="title" maxLineCount={2}>
          {subject}
        </AppText>
        {lines.map((line, index) => (
          <AppText
            key={line}
            variant="caption"
            color={index === 0 ? 'textPrimary' : 'textSecondary'}
          >
            {line}
          </AppText>
        ))}
      </Column>
    </Touchable>
  );
};

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  unreadRow: { backgroundColor: colors.surfaceSelected },
  stackedRow: { flexDirection: 'column' },
  wideRow: { marginHorizontal: -SPACING.md },
  image: {
    width: NOTIFICATION_IMAGE_SIZE,
    height: NOTIFICATION_IMAGE_SIZE,
    borderRadius: RADII.image,
  },
  kindIcon: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  text: { gap: 3 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { maxWidth: '100%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  unreadMark: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));

export default memo(NotificationRow);
