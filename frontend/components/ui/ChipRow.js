import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';

// The fade shows that the line continues, also when a chip ends at the screen's edge.
const FADE_WIDTH = SCREEN_PADDING;

/** Chips wrap. With `isScrollable` they stay on one edge-to-edge line, except at large text. */
const ChipRow = ({ isScrollable = false, children }) => {
  const { colors, isLargeText } = useTheme();
  if (!isScrollable || isLargeText) {
    return <View style={styles.wrapped}>{children}</View>;
  }
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.line}
      >
        {children}
      </ScrollView>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.fade}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, maxWidth: '100%' },
  frame: { marginHorizontal: -SCREEN_PADDING },
  line: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});

export default ChipRow;
