import { useTranslation } from 'react-i18next';
import { usePauseAchievementBanner } from '../../hooks/useAchievements';
import { useTriviaRound } from '../../hooks/useTriviaRound';
import { getAnswerOutcomes } from '../../utils/triviaRound';
import DiscardChangesGuard from '../form/DiscardChangesGuard';
import QuestionHeader from '../games/QuestionHeader';
import Screen from '../ui/Screen';
import { OUTCOME_MARKS } from './outcomeMarks';
import RoundSaveStatus from './RoundSaveStatus';
import TriviaQuestion from './TriviaQuestion';
import TriviaSummary from './TriviaSummary';

const TriviaRound = ({ questionSet, timeLimitMs, onFinish, onPlayAgain }) => {
  const { t } = useTranslation();
  const { round, saveOutcome, answerQuestion, advanceQuestion, saveRound } = useTriviaRound({
    questions: questionSet.questions,
    timeLimitMs,
    onFinish,
  });
  const { questions, questionIndex } = round;
  // The summary shows the round's achievements itself.
  usePauseAchievementBanner();

  if (questionIndex === questions.length) {
    return (
      <TriviaSummary round={round} date={questionSet.date} onPlayAgain={onPlayAgain}>
        <RoundSaveStatus outcome={saveOutcome} onSave={saveRound} />
      </TriviaSummary>
    );
  }
  return (
    <Screen>
      <QuestionHeader
        questionIndex={questionIndex}
        questionCount={questions.length}
        segmentColors={getAnswerOutcomes(round).map((outcome) => OUTCOME_MARKS[outcome].color)}
      />
      <TriviaQuestion
        key={questionIndex}
        round={round}
        onAnswer={answerQuestion}
        onAdvance={advanceQuestion}
      />
      <DiscardChangesGuard
        hasChanges={!round.finishedAt}
        title={t('trivia.leaveTitle')}
        message={t('trivia.leaveMessage')}
        confirmTitle={t('games.leave')}
        cancelTitle={t('games.keepPlaying')}
      />
    </Screen>
  );
};

export default TriviaRound;
