import { RADII, createUseStyles, useTheme } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  raised: 'textPrimary',
  plain: 'textSecondary',
  primary: 'onAccent',
  overlay: 'onArtwork',
};

/**
 * `label` starts with a verb and is unique on its screen. Use `overlay` over artwork. With
 * `isScalable`, the icon grows with the text around it.
 */
const IconButton = ({
  icon,
  variant = 'raised',
  color = ICON_COLORS[variant],
  iconSize = 22,
  isScalable = variant === 'plain',
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const { iconScale } = useTheme();
  return (
    <Touchable
      style={[styles.button, styles[variant], props.isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={isScalable ? iconSize * iconScale : iconSize} />
      {children}
    </Touchable>
  );
};

const useStyles = createUseStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  raised: { backgroundColor: colors.surfaceTint },
  primary: { backgroundColor: colors.accentFill },
  overlay: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
}));

export default IconButton;
