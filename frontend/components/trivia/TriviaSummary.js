import { calculateTriviaScore } from '@estruendo/common/trivia';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { getAnswerOutcomes } from '../../utils/triviaRound';
import { formatRoundTitle, formatScore, getScoreRank } from '../../utils/triviaText';
import ShareCardScreen from '../sharing/ShareCardScreen';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import { OUTCOME_MARKS } from './outcomeMarks';

const OutcomeIcons = ({ round }) => (
  <Row style={styles.outcomes}>
    {getAnswerOutcomes(round).map((outcome, index) => (
      <Icon key={index} name={OUTCOME_MARKS[outcome].icon} color={OUTCOME_MARKS[outcome].color} />
    ))}
  </Row>
);

const TriviaSummary = ({ round, date, onPlayAgain, children }) => {
  const { t } = useTranslation();
  const score = calculateTriviaScore(round.questions, round.answers);
  const rank = getScoreRank(score);
  const title = formatRoundTitle(date);
  const share = {
    message: t('trivia.shareMessage', { title, score: formatScore(score) }),
    card: {
      image: { artwork: rank.artwork },
      overline: t(`trivia.ranks.${rank.name}`),
      title: formatScore(score),
      titleVariant: 'score',
      body: title,
      isCentered: true,
      children: <OutcomeIcons round={round} />,
    },
  };
  return (
    <ShareCardScreen
      title={t('trivia.summaryTitle')}
      share={share}
      shareTitle={t('achievements.share')}
      actions={<Button variant="outline" title={t('trivia.playAgain')} onPress={onPlayAgain} />}
    >
      {children}
    </ShareCardScreen>
  );
};

const styles = StyleSheet.create({
  outcomes: {
    justifyContent: 'space-between',
    gap: 0,
    width: '100%',
    maxWidth: 276,
    marginTop: SPACING.sm,
  },
});

export default TriviaSummary;
