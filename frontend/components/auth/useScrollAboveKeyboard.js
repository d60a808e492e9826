import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { SPACING } from '../../theme';

/**
 * Keeps the view of `targetRef` above the keyboard. `scrollProps` go to a ScrollView that starts
 * at the top of the screen.
 */
export const useScrollAboveKeyboard = () => {
  const scrollRef = useRef(null);
  const targetRef = useRef(null);

  const scrollToTarget = useCallback(() => {
    if (Keyboard.isVisible()) {
      scrollRef.current.scrollResponderScrollNativeHandleToKeyboard(
        targetRef.current,
        SPACING.lg,
        true,
      );
    }
  }, []);

  // The ScrollView shrinks before keyboardDidShow on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToTarget);
    return () => subscription.remove();
  }, [scrollToTarget]);

  return { targetRef, scrollProps: { ref: scrollRef, onLayout: scrollToTarget } };
};
