import { TIMEOUT_ANSWER } from '@estruendo/common/trivia';
import { useTranslation } from 'react-i18next';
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
    <ScrollContent ref={scrollRef} gap="lg" footer={outcome && advanceButton}>
      <Question
        overline={t(`trivia.difficulties.${question.difficulty}`)}
        accessory={!outcome && timer}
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
  );
};

export default TriviaQuestion;
