import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCodeRequest } from '../../hooks/useSignIn';
import { useToast } from '../../hooks/useToast';
import { useTheme } from '../../theme';
import { formatDelay, getSignInErrorMessage } from '../../utils/signIn';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ErrorNotice from '../ui/ErrorNotice';
import Row from '../ui/Row';
import RowText from '../ui/RowText';

const ResendCard = ({ email, initialResendAtMs, onResent }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { showSuccess } = useToast();
  const codeRequest = useCodeRequest(initialResendAtMs);
  const { delaySeconds } = codeRequest;

  const handleResent = () => {
    showSuccess(t('signIn.code.resent'));
    onResent();
  };

  return (
    <Card>
      <Row>
        {!isLargeText && <Avatar artwork="cassette-violet" size={56} />}
        <RowText title={t('signIn.code.missingTitle')} detail={t('signIn.code.missingMessage')} />
      </Row>
      <ErrorNotice message={codeRequest.error && getSignInErrorMessage(codeRequest.error)} />
      <Column gap="xs">
        <Button
          variant="outline"
          isCompact
          icon={delaySeconds > 0 ? 'time-outline' : 'refresh'}
          title={
            delaySeconds > 0
              ? t('signIn.code.resendIn', { delay: formatDelay(delaySeconds) })
              : t('signIn.code.resend')
          }
          isDisabled={delaySeconds > 0}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email, { onSuccess: handleResent })}
        />
        <Button
          variant="text"
          isCompact
          title={t('signIn.code.changeEmail')}
          onPress={navigation.goBack}
        />
      </Column>
    </Card>
  );
};

export default ResendCard;
