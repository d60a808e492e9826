import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_HEIGHTS, SCREEN_PADDING, SPACING } from '../../theme';
import Row from './Row';

export const HEADER_BAR_HEIGHT = MIN_HEIGHTS.touchTarget + 2 * SPACING.sm;

/** The row below the status bar that every header is built on. */
const HeaderBar = ({ style, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <Row
      gap="sm"
      style={[
        styles.bar,
        { paddingTop: top + SPACING.sm, minHeight: top + HEADER_BAR_HEIGHT },
        style,
      ]}
    >
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});

export default HeaderBar;
