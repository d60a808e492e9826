import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SCREEN_WIDTH = 360;

/** Returns whether a line holds less text than on a regular phone at the default text size. */
export const useIsNarrowScreen = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_SCREEN_WIDTH;
};
