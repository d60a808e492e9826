import { View } from 'react-native';
import { SPACING, useTheme } from '../../theme';

/** Lays `children` side by side. With `isStackable` they become a column at large text. */
const Row = ({ gap = 'md', isStackable = false, style, ...props }) => {
  const { isLargeText } = useTheme();
  const layout = isStackable && isLargeText ? null : { flexDirection: 'row', alignItems: 'center' };
  return <View style={[layout, { gap: SPACING[gap] }, style]} {...props} />;
};

export default Row;
