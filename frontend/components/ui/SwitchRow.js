import { Animated, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADII, createUseStyles, useTheme } from '../../theme';
import ListRow from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, so that it is one large control with one label. */
const SwitchRow = ({ value, onChange, ...props }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={indicator}
      isStacked={isLargeText}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
};

const useStyles = createUseStyles((colors) => ({
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
  },
}));

export default SwitchRow;
