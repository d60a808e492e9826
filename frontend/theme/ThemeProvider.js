import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { usePreference } from '../hooks/usePreference';
import { useAdapters } from '../hooks/useServices';
import { COLORS } from './colors';
import { EXTRA_LARGE_TEXT_FONT_SCALE, LARGE_TEXT_FONT_SCALE, MAX_ICON_SCALE } from './metrics';
import { ThemeContext } from './useTheme';

const useIsMotionReduced = () => {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
};

const ThemeProvider = ({ children }) => {
  const { device } = useAdapters();
  const [themePreference] = usePreference('theme');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const systemBarStyle = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    device.setNativeTheme(themePreference);
  }, [device, themePreference]);

  const theme = useMemo(
    () => ({
      scheme,
      colors: COLORS[scheme],
      fontScale,
      iconScale: Math.min(Math.max(fontScale, 1), MAX_ICON_SCALE),
      isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
      isExtraLargeText: fontScale >= EXTRA_LARGE_TEXT_FONT_SCALE,
      isMotionReduced,
    }),
    [scheme, fontScale, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
