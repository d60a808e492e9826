import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Button from './Button';

/** An empty, error or guest state: `artwork`, a sentence, and `action` (a Button's props). */
const StateView = ({ artwork, title, message, action }) => {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.state, !isLargeText && styles.inset]}>
      <Avatar artwork={artwork} size={140} />
      <AppText variant="headline" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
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
  title: { marginTop: SPACING.md },
  action: { marginTop: SPACING.lg, minWidth: 152, paddingHorizontal: SPACING.xl },
});

export default StateView;
