import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `message`, after any other, whenever it appears or changes. */
export const useAnnouncement = (message) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
};
