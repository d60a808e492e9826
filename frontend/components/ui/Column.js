import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** Stacks `children`. With `isFlexible` it takes an equal share of its Row's free width. */
const Column = ({ gap, isFlexible = false, style, ...props }) => (
  <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
);

const styles = StyleSheet.create({
  // Unlike `flex: 1`, this keeps its height when the Row stacks.
  flexible: { width: '100%', flexShrink: 1 },
});

export default Column;
