import { View } from 'react-native';
import { RADII, createUseStyles, useTheme } from '../../theme';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** `children` beside a round accent `icon`, which gives way to large text. */
const IconHeading = ({ icon, children }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Row>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} color="accent" />
        </View>
      )}
      {children}
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceSelected,
  },
}));

export default IconHeading;
