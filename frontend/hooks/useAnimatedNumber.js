import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../theme';
import { useAdapters } from './useServices';

/**
 * Returns an Animated.Value, for opacity or a transform, that moves from `initialValue` to each
 * new `targetValue`. It jumps there when the system asks for reduced motion.
 */
export const useAnimatedNumber = (
  targetValue,
  { initialValue = targetValue, durationMs = 220 } = {},
) => {
  const { device } = useAdapters();
  const { isMotionReduced } = useTheme();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: device.supportsNativeAnimation,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, durationMs, isMotionReduced, device]);

  return value;
};
