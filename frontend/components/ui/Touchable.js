import { Pressable, StyleSheet } from 'react-native';
import { useAdapters } from '../../hooks/useServices';
import i18n from '../../locales';
import { MIN_HEIGHTS } from '../../theme';

const toButtonProps = ({ 'aria-checked': isChecked, ...props }) => ({
  'aria-selected': isChecked,
  ...props,
  role: 'button',
});

/** The base of every control: a role, a `label`, a thumb-sized target and a pressed state. */
const Touchable = ({ label, role = 'button', isDisabled = false, onPress, style, ...props }) => {
  const { device } = useAdapters();
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={i18n.language}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(device.unsupportedRoles.includes(role) ? toButtonProps(props) : props)}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_HEIGHTS.touchTarget, minWidth: MIN_HEIGHTS.touchTarget },
  pressed: { opacity: 0.65 },
});

export default Touchable;
