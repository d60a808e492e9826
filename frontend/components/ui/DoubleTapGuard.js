import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Column from './Column';

export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * A Column that ignores touches just after it first becomes active, so that the second tap of a
 * double tap cannot press a control that the first one put under the finger.
 */
const DoubleTapGuard = ({ isActive = true, style, ...props }) => {
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    if (isActive) {
      const timeoutId = setTimeout(() => setHasExpired(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isActive]);
  // Flattening the view when the guard expires would take the focus from an input inside it.
  return (
    <Column
      collapsable={false}
      style={[style, isActive && !hasExpired && styles.blocked]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});

export default DoubleTapGuard;
