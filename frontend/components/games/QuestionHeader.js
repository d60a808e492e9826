import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import Row from '../ui/Row';
import StackHeader from '../ui/StackHeader';

/** The question's number over a segment per question. `segmentColors` marks the answers. */
const QuestionHeader = ({ questionIndex, questionCount, segmentColors = [] }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getSegmentColor = (index) =>
    segmentColors[index] ?? (index <= questionIndex ? 'accent' : 'surfaceRaised');
  return (
    <>
      <StackHeader
        isClose
        title={t('games.questionNumber', { number: questionIndex + 1, questionCount })}
      />
      <Row aria-hidden gap="xs" style={styles.segments}>
        {Array.from({ length: questionCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: colors[getSegmentColor(index)] }]}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});

export default QuestionHeader;
