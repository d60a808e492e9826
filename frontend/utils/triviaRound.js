import { TIMEOUT_ANSWER, calculateTriviaScore } from '@estruendo/common/trivia';
import { getLocalDate } from './dates';

export const createRound = ({ id, questions, timeLimitMs, nowMs }) => ({
  id,
  questions,
  timeLimitMs,
  questionIndex: 0,
  answers: [],
  deadlineMs: nowMs + timeLimitMs,
  finishedAt: null,
});

const isAnswered = (round) => round.answers.length > round.questionIndex;

const answerQuestion = (round, { optionIndex, nowMs }) => {
  if (isAnswered(round) || round.finishedAt) {
    return round;
  }
  const answers = [...round.answers, nowMs < round.deadlineMs ? optionIndex : TIMEOUT_ANSWER];
  // A question that expires in the background ends at its deadline, not when the app resumes.
  const answeredAt = new Date(Math.min(nowMs, round.deadlineMs)).toISOString();
  const isLastAnswer = answers.length === round.questions.length;
  return { ...round, answers, finishedAt: isLastAnswer ? answeredAt : null };
};

const advanceQuestion = (round, { nowMs }) =>
  isAnswered(round)
    ? { ...round, questionIndex: round.questionIndex + 1, deadlineMs: nowMs + round.timeLimitMs }
    : round;

/**
 * `action` is `{ type: 'answer', optionIndex, nowMs }` or `{ type: 'advance', nowMs }`. After the
 * last advance, `questionIndex` equals the number of questions.
 */
export const reduceRound = (round, action) =>
  action.type === 'answer' ? answerQuestion(round, action) : advanceQuestion(round, action);

/** Returns `correct`, `wrong` or `timeout` for each answer so far. */
export const getAnswerOutcomes = ({ questions, answers }) =>
  answers.map((answer, index) => {
    if (answer === TIMEOUT_ANSWER) {
      return 'timeout';
    }
    return answer === questions[index].correctIndex ? 'correct' : 'wrong';
  });

export const buildRoundWrite = ({ id, questions, answers, finishedAt }) => ({
  operation: 'submitTriviaRound',
  input: { id, questionIds: questions.map((question) => question.id), answers, finishedAt },
  preview: { score: calculateTriviaScore(questions, answers), date: getLocalDate(finishedAt) },
});
