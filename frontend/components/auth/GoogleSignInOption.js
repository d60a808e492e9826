import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoogleSignIn } from '../../hooks/useSignIn';
import { createUseStyles } from '../../theme';
import { getSignInErrorMessage } from '../../utils/signIn';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Row from '../ui/Row';

const GoogleSignInOption = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAvailable, isPending, error, mutate } = useGoogleSignIn();
  if (!isAvailable) {
    return null;
  }
  return (
    <>
      <Row>
        <View style={styles.divider} />
        <AppText variant="caption" color="textSecondary">
          {t('signIn.or')}
        </AppText>
        <View style={styles.divider} />
      </Row>
      <Button
        variant="outline"
        icon="logo-google"
        title={t('signIn.google')}
        isLoading={isPending}
        onPress={mutate}
      />
      <ErrorNotice message={error && getSignInErrorMessage(error)} />
    </>
  );
};

const useStyles = createUseStyles((colors) => ({
  divider: { flex: 1, height: 1, backgroundColor: colors.outline, opacity: 0.4 },
}));

export default GoogleSignInOption;
