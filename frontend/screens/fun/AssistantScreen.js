import { DAILY_MESSAGE_LIMIT } from '@estruendo/common/schemas/ai';
import { useTranslation } from 'react-i18next';
import Chat from '../../components/ai/Chat';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useAccountId } from '../../hooks/useAccountId';

const AssistantScreen = ({ navigation }) => {
  const { t } = useTranslation();
  if (useAccountId() !== null) {
    return (
      <Screen>
        <Chat />
      </Screen>
    );
  }
  return (
    <Screen hasGradient>
      <StackHeader title={t('assistant.title')} />
      <ScrollContent>
        <StateView
          artwork="amplifier-teal"
          title={t('assistant.guestTitle')}
          message={t('assistant.guestMessage', { limit: DAILY_MESSAGE_LIMIT })}
          action={{
            title: t('actions.signIn'),
            onPress: () => navigation.navigate('SignIn', { reason: t('assistant.signInReason') }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
};

export default AssistantScreen;
