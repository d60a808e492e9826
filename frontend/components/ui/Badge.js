import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import AppText from './AppText';

const Badge = ({ title, color = 'textSecondary' }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      <AppText variant="overline" color={color}>
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: 2,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
});

export default Badge;
