import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import { OUTCOME_MARKS } from './outcomeMarks';

const AnswerFeedback = ({ question, outcome, onLayout }) => {
  const { t } = useTranslation();
  const { options, correctIndex, explanation } = question;
  const title = t(`trivia.outcomes.${outcome}`);
  const solution = outcome !== 'correct' && t('trivia.solution', { option: options[correctIndex] });
  useAnnouncement([title, solution, explanation].filter(Boolean).join('. '));
  return (
    <Card style={styles.card} onLayout={onLayout}>
      <AppText variant="section" color={OUTCOME_MARKS[outcome].color}>
        {title}
      </AppText>
      {solution && <AppText variant="title">{solution}</AppText>}
      {Boolean(explanation) && <AppText>{explanation}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginTop: 'auto', marginBottom: -SPACING.lg },
});

export default AnswerFeedback;
