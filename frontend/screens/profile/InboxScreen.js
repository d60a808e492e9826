import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NotificationRow, {
  NOTIFICATION_IMAGE_SIZE,
} from '../../components/notifications/NotificationRow';
import PermissionCard from '../../components/notifications/PermissionCard';
import CardListSkeleton from '../../components/ui/CardListSkeleton';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Section from '../../components/ui/Section';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useAccountId } from '../../hooks/useAccountId';
import { useInbox } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { MIN_HEIGHTS } from '../../theme';

const InboxHeading = ({ inbox: { unreadCount, markAllRead } }) => {
  const { t } = useTranslation();
  const hasUnread = unreadCount > 0;
  const action = { title: t('inbox.markAllRead'), icon: 'checkmark-done', onPress: markAllRead };
  return (
    <View style={styles.heading}>
      <Section
        title={hasUnread ? t('inbox.unreadCount', { unreadCount }) : t('inbox.allRead')}
        action={hasUnread ? action : undefined}
      />
    </View>
  );
};

const MemberInbox = ({ navigation }) => {
  const { t } = useTranslation();
  const now = useNow();
  const inbox = useInbox();
  return (
    <PagedList
      query={inbox}
      header={
        <>
          <PermissionCard />
          {inbox.data?.length > 0 && <InboxHeading inbox={inbox} />}
        </>
      }
      renderItem={({ item }) => <NotificationRow notification={item} now={now} />}
      skeleton={<CardListSkeleton imageSize={NOTIFICATION_IMAGE_SIZE} />}
      empty={
        <StateView
          artwork="amplifier-violet"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
          action={{
            title: t('bands.browse'),
            onPress: () =>
              navigation.popTo('Tabs', {
                screen: 'AgendaTab',
                params: { screen: 'Bands', initial: false },
              }),
          }}
        />
      }
    />
  );
};

const InboxScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isMember = useAccountId() !== null;
  return (
    <Screen>
      <StackHeader title={t('inbox.title')}>
        {isMember && (
          <IconButton
            icon="options-outline"
            label={t('inbox.configure')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </StackHeader>
      {isMember ? (
        <MemberInbox navigation={navigation} />
      ) : (
        <ScrollContent>
          <StateView
            artwork="crowd-violet"
            title={t('inbox.guestTitle')}
            message={t('inbox.guestMessage')}
            action={{
              title: t('actions.signIn'),
              onPress: () => navigation.navigate('SignIn', { reason: t('inbox.signInReason') }),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { minHeight: MIN_HEIGHTS.touchTarget, justifyContent: 'center' },
});

export default InboxScreen;
