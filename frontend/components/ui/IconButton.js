import { RADII, createUseStyles } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  raised: 'textPrimary',
  plain: 'textSecondary',
  primary: 'onAccent',
  overlay: 'onArtwork',
};

/** `label` starts with a verb and is unique on its screen. Use `overlay` over artwork. */
const IconButton = ({
  icon,
  variant = 'raised',
  color = ICON_COLORS[variant],
  iconSize,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], props.isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={iconSize} />
      {children}
    </Touchable>
  );
};

const useStyles = createUseStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  raised: { backgroundColor: colors.surfaceRaised },
  primary: { backgroundColor: colors.accentFill },
  overlay: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
}));

export default IconButton;
