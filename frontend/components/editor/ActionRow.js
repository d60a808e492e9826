import { View } from 'react-native';
import { RADII, createUseStyles, useTheme } from '../../theme';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

/** A ListRow whose `icon` is in a disc, in `color`. */
const ActionRow = ({ icon, color = 'accent', ...props }) => {
  const styles = useStyles();
  // Large text hides the icon, so a destructive action's title takes its colour.
  const titleColor = useTheme().isLargeText && color === 'danger' ? color : undefined;
  const leading = (
    <View style={styles.disc}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
  return <ListRow leading={leading} color={titleColor} {...props} />;
};

const useStyles = createUseStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));

export default ActionRow;
