import { useTranslation } from 'react-i18next';
import NotificationSettings from '../../components/notifications/NotificationSettings';
import AccountSettings from '../../components/settings/AccountSettings';
import AppearanceSettings from '../../components/settings/AppearanceSettings';
import SettingsGroup from '../../components/settings/SettingsGroup';
import ListRow from '../../components/ui/ListRow';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import StackHeader from '../../components/ui/StackHeader';
import SwitchRow from '../../components/ui/SwitchRow';
import { usePreference } from '../../hooks/usePreference';
import { useToast } from '../../hooks/useToast';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isTriviaTimerExtended, setIsTriviaTimerExtended] = usePreference('isTriviaTimerExtended');
  const [hasAiConsent, setHasAiConsent] = usePreference('hasAiConsent');

  const withdrawAiConsent = () => {
    setHasAiConsent(false);
    showSuccess(t('settings.aiConsent.done'));
  };

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <OfflineBanner />
        <NotificationSettings />
        <AppearanceSettings />
        <SettingsGroup title={t('settings.accessibility')}>
          <SwitchRow
            title={t('settings.triviaTimer.title')}
            detail={t('settings.triviaTimer.message')}
            value={isTriviaTimerExtended}
            onChange={setIsTriviaTimerExtended}
          />
        </SettingsGroup>
        {hasAiConsent && (
          <SettingsGroup title={t('settings.aiConsent.group')}>
            <ListRow
              icon="sparkles-outline"
              title={t('settings.aiConsent.title')}
              detail={t('settings.aiConsent.message')}
              trailing={null}
              onPress={withdrawAiConsent}
            />
          </SettingsGroup>
        )}
        <AccountSettings />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
