import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountId } from '../../hooks/useAccountId';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { getAiErrorMessage, isDailyLimitError } from '../../utils/aiErrors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ConnectionNotice from '../ui/ConnectionNotice';
import ErrorNotice from '../ui/ErrorNotice';
import Poster from '../ui/Poster';
import PosterText from '../ui/PosterText';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import StackHeader from '../ui/StackHeader';
import AiConsentSheet from './AiConsentSheet';

const RequestStatus = ({ request: { data, error, reset } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useAccountId() === null;

  const openSignIn = () => {
    reset();
    navigation.navigate('SignIn', { reason: t('ai.quotaSignInReason') });
  };

  if (data) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        {t('ai.remainingMessages', { count: data.remainingMessageCount })}
      </AppText>
    );
  }
  if (isGuest && isDailyLimitError(error)) {
    const action = { title: t('actions.signIn'), onPress: openSignIn };
    return <ErrorNotice message={t('ai.guestLimitReached')} action={action} />;
  }
  return <ErrorNotice message={error && getAiErrorMessage(error)} />;
};

/** The screen of a useAiForm `form`. `textsKey` is the locale section with its titles. */
const AiFormScreen = ({ form, textsKey, artwork, actions, children }) => {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { isPending } = form.request;
  return (
    <Screen hasGradient>
      <StackHeader title={t(`${textsKey}.title`)}>{actions}</StackHeader>
      <ScrollContent
        gap="lg"
        footer={
          <>
            <RequestStatus request={form.request} />
            <Button
              icon="sparkles"
              title={t(`${textsKey}.${isPending ? 'submitting' : 'submit'}`)}
              isLoading={isPending}
              onPress={form.submit}
            />
          </>
        }
      >
        <ConnectionNotice message={t('ai.offline')} />
        <Poster
          image={{ artwork }}
          minHeight={isShortScreen ? 120 : 170}
          fadeHeight={isShortScreen ? 32 : undefined}
          style={styles.poster}
        >
          <PosterText
            titleVariant={isShortScreen ? 'section' : 'display'}
            title={t(`${textsKey}.headline`)}
            detail={t(`${textsKey}.introduction`)}
          />
        </Poster>
        {children}
      </ScrollContent>
      <AiConsentSheet consent={form.consent} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  poster: { flexGrow: 1 },
});

export default AiFormScreen;
