import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@estruendo/common/schemas/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CodeField from '../../components/auth/CodeField';
import ResendCard from '../../components/auth/ResendCard';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Logo from '../../components/ui/Logo';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import StackHeader from '../../components/ui/StackHeader';
import { useCodeSignIn } from '../../hooks/useSignIn';
import { wrapEmail } from '../../utils/lineBreaks';
import { getSignInErrorMessage, isCodeRefusal } from '../../utils/signIn';

const SignInCodeScreen = ({ route }) => {
  const { t } = useTranslation();
  const { email, resendAtMs } = route.params;
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn(email);
  const isBusy = signIn.isPending || signIn.isSuccess;

  const submitCode = (submittedCode) =>
    signIn.mutate(submittedCode, { onError: (error) => isCodeRefusal(error) && setCode('') });

  const changeCode = (nextCode) => {
    if (isBusy) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    } else {
      signIn.reset();
    }
  };

  return (
    <Screen hasGradient>
      <StackHeader>
        <Logo size={44} />
      </StackHeader>
      <ScrollContent>
        <Column gap="xs">
          <AppText variant="poster" role="heading">
            {t('signIn.code.title')}
          </AppText>
          <AppText color="textSecondary">
            {t('signIn.code.message', { minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES })}
          </AppText>
          <AppText variant="title">{wrapEmail(email)}</AppText>
        </Column>
        <Column gap="lg">
          <CodeField
            value={code}
            error={signIn.error && getSignInErrorMessage(signIn.error)}
            onChange={changeCode}
          />
          <Button
            title={t('signIn.code.submit')}
            isLoading={isBusy}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
        </Column>
        <ResendCard email={email} initialResendAtMs={resendAtMs} onResent={() => changeCode('')} />
      </ScrollContent>
    </Screen>
  );
};

export default SignInCodeScreen;
