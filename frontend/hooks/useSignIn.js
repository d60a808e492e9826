import { SECOND_MS } from '@estruendo/common/durations';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { buildQueryKey } from '../services/queryClient';
import { useCountdown } from './useCountdown';
import { useServices } from './useServices';

const startSession = async ({ session, queryClient }, accountId) => {
  const profile = await session.signIn(accountId);
  queryClient.setQueryData(buildQueryKey('getProfile', {}, { accountId }), profile);
};

/** A mutation of an e-mail address. The server accepts another at `resendAtMs`, in `delaySeconds`. */
export const useCodeRequest = (initialResendAtMs = 0) => {
  const { api, adapters } = useServices();
  const [resendAtMs, setResendAtMs] = useState(initialResendAtMs);
  const addToNow = (secondCount) => adapters.device.getNow().getTime() + secondCount * SECOND_MS;
  const mutation = useMutation({
    mutationFn: async (email) =>
      addToNow((await api.call('requestSignInCode', { email })).resendDelaySeconds),
    onSuccess: (timeMs) => setResendAtMs(timeMs),
    onError: (error) => setResendAtMs(addToNow(error.details.retryAfterSeconds ?? 0)),
  });
  const delaySeconds = useCountdown(resendAtMs);
  const wasRateLimited = Boolean(mutation.error?.details.retryAfterSeconds);
  const error = wasRateLimited && delaySeconds === 0 ? null : mutation.error;
  return { ...mutation, error, wasRateLimited, resendAtMs, delaySeconds };
};

/** A mutation of the code that was sent to `email`. */
export const useCodeSignIn = (email) => {
  const services = useServices();
  // A code works once, so a retry after a later step has failed reuses its token.
  const verificationRef = useRef(null);
  return useMutation({
    mutationFn: async (code) => {
      if (verificationRef.current?.code !== code) {
        const { customToken } = await services.api.call('verifySignInCode', { email, code });
        verificationRef.current = { code, customToken };
      }
      const { customToken } = verificationRef.current;
      await startSession(services, await services.adapters.auth.signInWithCustomToken(customToken));
    },
  });
};

/** A mutation without input. `isAvailable` is false where Google is not configured. */
export const useGoogleSignIn = () => {
  const services = useServices();
  const { auth, googleSignIn } = services.adapters;
  const mutation = useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) {
        await startSession(services, await auth.signInWithGoogleIdToken(idToken));
      }
    },
  });
  return { ...mutation, isAvailable: googleSignIn !== null };
};
