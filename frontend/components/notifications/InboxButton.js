import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInbox } from '../../hooks/useNotifications';
import { RADII, SPACING, createUseStyles } from '../../theme';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';

const MAX_BADGE_COUNT = 9;

const InboxButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { unreadCount } = useInbox();
  const hasUnread = unreadCount > 0;
  return (
    <IconButton
      icon={hasUnread ? 'notifications' : 'notifications-outline'}
      label={hasUnread ? t('inbox.openWithUnread', { unreadCount }) : t('inbox.open')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {hasUnread && (
        <View style={styles.badge}>
          <AppText variant="tab" color="onAccent" align="center">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
};

const useStyles = createUseStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
}));

export default InboxButton;
