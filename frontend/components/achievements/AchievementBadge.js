import { View } from 'react-native';
import { createUseStyles, useTheme } from '../../theme';
import Icon from '../ui/Icon';
import { ACHIEVEMENT_CONFIG } from './achievementConfig';

const AchievementBadge = ({ kind, isEarned, size, style }) => {
  const styles = useStyles();
  const earnedColor = useTheme().scheme === 'dark' ? 'warning' : 'accent';
  const { icon } = ACHIEVEMENT_CONFIG[kind];
  return (
    <View
      style={[
        styles.badge,
        isEarned ? styles.earned : styles.locked,
        { width: size, height: size, borderRadius: size / 2 },
        style,
      ]}
    >
      <Icon
        name={isEarned ? icon : `${icon}-outline`}
        size={Math.round(size * 0.46)}
        color={isEarned ? earnedColor : 'textSecondary'}
      />
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  earned: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
  locked: { borderColor: colors.outline, borderStyle: 'dashed' },
}));

export default AchievementBadge;
