import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountId } from './useAccountId';
import { useSubmitWrite } from './useSubmitWrite';
import { useToast } from './useToast';

const SIGN_IN_SCREEN_NAMES = ['SignIn', 'SignInCode'];

const removeSignInScreens = (state) => {
  const routes = state.routes.filter(({ name }) => !SIGN_IN_SCREEN_NAMES.includes(name));
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

/**
 * Once an account is signed in, queues the optional `write` and returns to the screen that opened
 * SignIn. The write exists only in that screen's route, so closing the screen drops it.
 */
export const useSignInCompletion = (write) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccountId();
  const submitWrite = useSubmitWrite();
  const { showSuccess } = useToast();

  const completeSignIn = useEffectEvent(() => {
    showSuccess(t('signIn.done'));
    if (write) {
      submitWrite(write);
    }
    navigation.dispatch(removeSignInScreens);
  });
  useEffect(() => {
    if (accountId) {
      completeSignIn();
    }
  }, [accountId]);
};
