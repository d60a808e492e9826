import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SPACING, useTheme } from '../../theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Button from './Button';

/** An empty, error or guest state: `artwork`, a sentence, and `action` (a Button's props). */
const StateView = ({ artwork, title, message, action }) => {
  const { isLargeText } = useTheme();
  // On a short screen, smaller artwork keeps the action in view.
  const artworkSize = useIsShortScreen() ? 88 : 140;
  return (
    <View style={[styles.state, !isLargeText && styles.inset]}>
      <Avatar artwork={artwork} size={artworkSize} />
      <AppText variant="headline" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.fullWidth}>
        {message}
      </AppText>
      {action && (
        <Button
          style={[styles.action, isLargeText ? styles.fullWidth : styles.inset]}
          {...action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  inset: { paddingHorizontal: SPACING.xl },
  title: { alignSelf: 'stretch', marginTop: SPACING.md },
  fullWidth: { alignSelf: 'stretch' },
  action: { marginTop: SPACING.lg, minWidth: 152 },
});

export default StateView;
