import { Pressable, StyleSheet } from 'react-native';
import { MIN_HEIGHTS } from '../../theme';

/** The base of every control: a role, a `label`, a thumb-sized target and a pressed state. */
const Touchable = ({ label, role = 'button', isDisabled = false, onPress, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_HEIGHTS.touchTarget, minWidth: MIN_HEIGHTS.touchTarget },
  pressed: { opacity: 0.65 },
});

export default Touchable;
