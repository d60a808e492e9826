import fc from 'fast-check';
import { createRound, getAnswerOutcomes, reduceRound } from '../../utils/triviaRound';

const questions = [{ correctIndex: 1 }, { correctIndex: 2 }, { correctIndex: 3 }];
const initialRound = createRound({ id: 'round', questions, timeLimitMs: 20_000, nowMs: 0 });

const buildAnswer = (optionIndex, nowMs) => ({ type: 'answer', optionIndex, nowMs });
const buildAdvance = (nowMs) => ({ type: 'advance', nowMs });
const applyActions = (...actions) => actions.reduce(reduceRound, initialRound);

test.each([
  [19_999, ['correct']],
  [20_000, ['timeout']],
])('the correct option at %i ms has the outcomes %j', (nowMs, expectedOutcomes) => {
  expect(getAnswerOutcomes(applyActions(buildAnswer(1, nowMs)))).toEqual(expectedOutcomes);
});

test('reduceRound ignores a second answer to a question', () => {
  expect(applyActions(buildAnswer(0, 1), buildAnswer(1, 2)).answers).toEqual([0]);
});

test('reduceRound starts the next time limit at the advance', () => {
  expect(applyActions(buildAnswer(0, 1), buildAdvance(90_000)).deadlineMs).toBe(110_000);
});

test('a round whose last question expires in the background finishes at that deadline', () => {
  const round = applyActions(
    ...[buildAnswer(0, 0), buildAdvance(0), buildAnswer(0, 0), buildAdvance(0)],
    buildAnswer(-1, 86_400_000),
  );

  expect(round.finishedAt).toBe('1970-01-01T00:00:20.000Z');
});

test('no sequence of actions skips a question, answers one twice or finishes early', () => {
  const action = fc.record({
    type: fc.constantFrom('answer', 'advance'),
    optionIndex: fc.integer({ min: -1, max: 3 }),
    nowMs: fc.nat(60_000),
  });

  fc.assert(
    fc.property(fc.array(action, { maxLength: 30, size: 'max' }), (actions) => {
      const { answers, questionIndex, finishedAt } = applyActions(...actions);
      expect([0, 1]).toContain(answers.length - questionIndex);
      expect(answers.length).toBeLessThanOrEqual(3);
      expect(finishedAt !== null).toBe(answers.length === 3);
    }),
    { seed: 1 },
  );
});
