import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_HEIGHTS, SPACING, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import FadeIn from '../ui/FadeIn';

/** A question's `text` above its options, `children`. `accessory` goes beside `overline`. */
const Question = ({ overline, accessory, text, children }) => {
  const { isLargeText } = useTheme();
  useAnnouncement(text);
  return (
    <FadeIn style={styles.question}>
      <Row gap="sm" style={styles.header}>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        {accessory}
      </Row>
      <AppText variant={isLargeText ? 'button' : 'question'} role="heading">
        {text}
      </AppText>
      <Column gap="md" style={styles.options}>
        {children}
      </Column>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  question: { gap: SPACING.lg },
  header: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_HEIGHTS.chip,
  },
  options: { marginTop: SPACING.sm },
});

export default Question;
