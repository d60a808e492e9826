import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { MIN_HEIGHTS, SPACING } from '../../theme';
import AppText from '../ui/AppText';
import DoubleTapGuard from '../ui/DoubleTapGuard';
import FadeIn from '../ui/FadeIn';
import Row from '../ui/Row';
import { useStatementVariant } from './useStatementVariant';

// At full size, a longer question would push its last options off the screen.
const MAX_FULL_SIZE_TEXT_LENGTH = 80;

/** A question's `text` above its options, `children`. `accessory` goes beside `overline`. */
const Question = ({ overline, accessory, text, children }) => {
  const isCompact = useIsShortScreen() || text.length > MAX_FULL_SIZE_TEXT_LENGTH;
  const variant = useStatementVariant(isCompact ? 'quote' : 'question');
  useAnnouncement(text);
  return (
    <FadeIn style={{ gap: isCompact ? SPACING.sm : SPACING.lg }}>
      <Row gap="sm" style={styles.header}>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        {accessory}
      </Row>
      <AppText variant={variant} role="heading">
        {text}
      </AppText>
      <DoubleTapGuard gap="md" style={styles.options}>
        {children}
      </DoubleTapGuard>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_HEIGHTS.chip,
  },
  options: { marginTop: SPACING.sm },
});

export default Question;
