import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import HeaderBar from '../components/ui/HeaderBar';
import Screen from '../components/ui/Screen';
import StateView from '../components/ui/StateView';
import { useIsOffline } from '../hooks/useIsOffline';
import { SCREEN_PADDING } from '../theme';

/** Replaces the navigator after a render error. Pending writes are untouched. */
const RecoveryScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  const restartApp = () => {
    // Cached data may be the cause. Offline it is all there is, so it stays.
    if (!isOffline) {
      queryClient.removeQueries();
    }
    resetErrorBoundary();
  };

  return (
    <Screen>
      <HeaderBar />
      <ScrollView contentContainerStyle={styles.content}>
        <StateView
          artwork="amplifier-crimson"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{ title: t('states.crashAction'), onPress: restartApp }}
        />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_PADDING },
});

export default RecoveryScreen;
