import { TIMEOUT_ANSWER } from '@estruendo/common/trivia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { getAnswerOutcomes } from '../../utils/triviaRound';
import AnswerOption from '../games/AnswerOption';
import Question from '../games/Question';
import { useScrollToResult } from '../games/useScrollToResult';
import Button from '../ui/Button';
import ScrollContent from '../ui/ScrollContent';
import AnswerFeedback from './AnswerFeedback';
import { OUTCOME_MARKS } from './outcomeMarks';
import TriviaTimer from './TriviaTimer';

/** The current question of `round`, with its timer until it is answered and its feedback after. */
const TriviaQuestion = ({ round, onAnswer, onAdvance }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { scrollRef, scrollToResult } = useScrollToResult();
  const question = round.questions[round.questionIndex];
  const outcome = getAnswerOutcomes(round)[round.questionIndex];
  const optionOutcomes = outcome
    ? { [round.answers[round.questionIndex]]: 'wrong', [question.correctIndex]: 'correct' }
    : {};

  const timer = (
    <TriviaTimer deadlineMs={round.deadlineMs} onExpire={() => onAnswer(TIMEOUT_ANSWER)} />
  );
  const advanceButton = (
    <Button title={t(round.finishedAt ? 'trivia.showResult' : 'trivia.next')} onPress={onAdvance} />
  );

  return (
    <>
      {/* Large text pushes the options far down, and the timer must stay in view. */}
      {isLargeText && !outcome && <View style={styles.pinnedTimer}>{timer}</View>}
      <ScrollContent ref={scrollRef} gap="lg" footer={outcome && advanceButton}>
        <Question
          overline={t(`trivia.difficulties.${question.difficulty}`)}
          accessory={!isLargeText && !outcome && timer}
          text={question.text}
        >
          {question.options.map((option, index) => (
            <AnswerOption
              key={index}
              index={index}
              text={option}
              label={
                optionOutcomes[index]
                  ? t(`trivia.optionLabels.${optionOutcomes[index]}`, { option })
                  : option
              }
              mark={OUTCOME_MARKS[optionOutcomes[index]]}
              isDisabled={Boolean(outcome)}
              onPress={() => onAnswer(index)}
            />
          ))}
        </Question>
        {outcome && (
          <AnswerFeedback question={question} outcome={outcome} onLayout={scrollToResult} />
        )}
      </ScrollContent>
    </>
  );
};

const styles = StyleSheet.create({
  pinnedTimer: { alignSelf: 'center', paddingBottom: SPACING.xs },
});

export default TriviaQuestion;
