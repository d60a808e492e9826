import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmailForm from '../../components/auth/EmailForm';
import GoogleSignInOption from '../../components/auth/GoogleSignInOption';
import { useScrollAboveKeyboard } from '../../components/auth/useScrollAboveKeyboard';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import HeroScreen from '../../components/ui/HeroScreen';
import Logo from '../../components/ui/Logo';
import PosterText from '../../components/ui/PosterText';
import Touchable from '../../components/ui/Touchable';
import { useSignInCompletion } from '../../hooks/useSignInCompletion';

const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { reason, write } = route.params ?? {};
  const { targetRef, scrollProps } = useScrollAboveKeyboard();
  useSignInCompletion(write);

  return (
    <HeroScreen
      isClose
      gap="md"
      image={{ artwork: 'crowd-violet' }}
      heroContent={
        <>
          <Logo size={52} />
          <PosterText isHeading title={t('signIn.title')} titleVariant="poster" />
        </>
      }
      {...scrollProps}
    >
      <AppText color="textSecondary">{reason ?? t('signIn.defaultReason')}</AppText>
      <EmailForm ref={targetRef} />
      <GoogleSignInOption />
      <Column>
        <Button variant="text" title={t('signIn.skip')} onPress={navigation.goBack} />
        <Touchable
          role="link"
          label={t('signIn.privacy')}
          onPress={() => navigation.navigate('Privacy')}
          style={styles.link}
        >
          <AppText variant="caption" color="textSecondary" align="center" style={styles.linkText}>
            {t('signIn.privacy')}
          </AppText>
        </Touchable>
      </Column>
    </HeroScreen>
  );
};

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});

export default SignInScreen;
