import { useWindowDimensions } from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT = 700;

export const useIsShortScreen = () => useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT;
