import { View } from 'react-native';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from '../ui/AppText';

const TAIL_RADIUS = 4;

export const QuestionBubble = ({ text }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.bubble, styles.question, !isLargeText && styles.narrow]}>
      <AppText color="onAccent" selectable>
        {text}
      </AppText>
    </View>
  );
};

export const AnswerBubble = ({ style, ...props }) => {
  const styles = useStyles();
  return <View style={[styles.bubble, styles.answer, style]} {...props} />;
};

const useStyles = createUseStyles((colors) => ({
  bubble: {
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  question: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.accentFill,
  },
  narrow: { maxWidth: '82%' },
  answer: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
}));
