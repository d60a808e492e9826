import { useState } from 'react';
import { usePreference } from './usePreference';

/** `runWithConsent(action)` holds `action` until the user accepts. AiConsentSheet takes the rest. */
export const useAiConsent = () => {
  const [hasConsent, setHasConsent] = usePreference('hasAiConsent');
  const [pendingAction, setPendingAction] = useState(null);

  const runWithConsent = (action) => {
    if (hasConsent) {
      action();
    } else {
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
