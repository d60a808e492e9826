import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockTouchesContext } from '../../hooks/useBlockTouches';
import { DOUBLE_TAP_TIMEOUT_MS } from './DoubleTapGuard';

/** Provides useBlockTouches, for a tap that uncovers other controls, as closing a sheet does. */
const TouchBlocker = ({ children }) => {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (isBlocking) {
      const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isBlocking]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTouchesContext>
  );
};

export default TouchBlocker;
