import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePreference } from './usePreference';

/** `runWithConsent(action)` holds `action` until the user accepts. AiConsentSheet takes the rest. */
export const useAiConsent = () => {
  const [hasConsent, setHasConsent] = usePreference('hasAiConsent');
  const [pendingAction, setPendingAction] = useState(null);

  const runWithConsent = (action) => {
    if (hasConsent) {
      action();
    } else {
      Keyboard.dismiss();
      setPendingAction(() => action);
    }
  };

  const grantConsent = () => {
    setHasConsent(true);
    setPendingAction(null);
    pendingAction();
  };

  return {
    isRequested: pendingAction !== null,
    runWithConsent,
    grantConsent,
    declineConsent: () => setPendingAction(null),
  };
};
