import { requestSignInCodeSchema } from '@estruendo/common/schemas/signIn';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useCodeRequest } from '../../hooks/useSignIn';
import { formatDelay, getSignInErrorMessage } from '../../utils/signIn';
import FormTextField from '../form/FormTextField';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ErrorNotice from '../ui/ErrorNotice';

const EmailForm = ({ ref }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeRequest = useCodeRequest();
  const openCodeScreen = (email, resendAtMs) =>
    navigation.navigate('SignInCode', { email, resendAtMs });
  const form = useSchemaForm({
    schema: requestSignInCodeSchema,
    defaultValues: { email: '' },
    onSubmit: ({ email }) =>
      codeRequest.mutate(email, { onSuccess: (resendAtMs) => openCodeScreen(email, resendAtMs) }),
  });
  const typedEmail = useWatch({ control: form.control, name: 'email' }).trim().toLowerCase();
  const { wasRateLimited, delaySeconds } = codeRequest;
  const isBlocked = wasRateLimited && delaySeconds > 0 && typedEmail === codeRequest.variables;

  return (
    <Column ref={ref} collapsable={false} gap="md">
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={codeRequest.isPending || isBlocked ? undefined : form.submit}
      />
      <ErrorNotice message={codeRequest.error && getSignInErrorMessage(codeRequest.error)} />
      <Button
        title={
          isBlocked
            ? t('signIn.code.resendIn', { delay: formatDelay(delaySeconds) })
            : t('signIn.sendCode')
        }
        isDisabled={isBlocked}
        isLoading={codeRequest.isPending}
        onPress={form.submit}
      />
      {wasRateLimited && (
        <Button
          variant={isBlocked ? 'primary' : 'subtle'}
          title={t('signIn.enterExistingCode')}
          onPress={() => openCodeScreen(codeRequest.variables, codeRequest.resendAtMs)}
        />
      )}
    </Column>
  );
};

export default EmailForm;
