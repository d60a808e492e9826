import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from './colors';

export const ThemeContext = createContext(null);

/** Returns `{ scheme, colors, fontScale, iconScale, isLargeText, isExtraLargeText, isMotionReduced }`. */
export const useTheme = () => use(ThemeContext);

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the current theme. */
export const createUseStyles = (buildStyles) => {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  const useStyles = () => stylesByScheme[useTheme().scheme];
  return useStyles;
};
