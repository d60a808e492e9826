import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';

/** Chips wrap. With `isScrollable` they stay on one edge-to-edge line, except at large text. */
const ChipRow = ({ isScrollable = false, children }) => {
  const { isLargeText } = useTheme();
  if (!isScrollable || isLargeText) {
    return <View style={styles.wrapped}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, maxWidth: '100%' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  line: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});

export default ChipRow;
