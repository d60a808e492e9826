const assert = require('node:assert/strict');
const { test } = require('node:test');
const { buildPairId, calculateVotePercentages } = require('@estruendo/common/battle');
const { findRepeatedOptionErrors } = require('@estruendo/common/schemas/triviaQuestion');
const {
  calculateCurrentStreak,
  calculateLongestStreak,
  calculateTriviaScore,
} = require('@estruendo/common/trivia');
const fc = require('fast-check');

const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 5 });
const toDate = (dayOffset) =>
  new Date(Date.UTC(2027, 11, 20 + dayOffset)).toISOString().slice(0, 10);

test('calculateTriviaScore loses one point for each timeout in a perfect round', () => {
  const correctIndexes = fc.array(fc.nat(3), { minLength: 10, maxLength: 10 });
  assertProperty(correctIndexes, fc.uniqueArray(fc.nat(9)), (indexes, timeoutIndexes) => {
    const questions = indexes.map((correctIndex) => ({ correctIndex }));
    const answers = indexes.map((answer, index) => (timeoutIndexes.includes(index) ? -1 : answer));
    assert.equal(calculateTriviaScore(questions, answers), 10 - timeoutIndexes.length);
  });
});

const STREAK_CASES = [
  ['no dates', [], 0],
  ['a streak that ends today', ['2028-02-28', '2028-02-29', '2028-03-01'], 3],
  ['a streak that ended yesterday', ['2028-02-28', '2028-02-29'], 2],
  ['a streak that ended two days ago', ['2028-02-27', '2028-02-28'], 0],
  ['a gap before today', ['2028-02-27', '2028-02-28', '2028-03-01'], 1],
  ['a last date that is tomorrow after a flight west', ['2028-03-01', '2028-03-02'], 2],
];

for (const [description, dates, expectedStreak] of STREAK_CASES) {
  test(`calculateCurrentStreak returns ${expectedStreak} for ${description}`, () => {
    assert.equal(calculateCurrentStreak(dates, '2028-03-01'), expectedStreak);
  });
}

test('calculateLongestStreak matches a day-by-day count for unordered, repeated dates', () => {
  assertProperty(fc.array(fc.nat(20), { maxLength: 30, size: 'max' }), (days) => {
    const countFrom = (day) => (days.includes(day) ? 1 + countFrom(day + 1) : 0);
    assert.equal(calculateLongestStreak(days.map(toDate)), Math.max(0, ...days.map(countFrom)));
  });
});

test('buildPairId ignores the order of the bands', () => {
  assertProperty(fc.uuid(), fc.uuid(), (firstId, secondId) => {
    assert.equal(buildPairId(firstId, secondId), buildPairId(secondId, firstId));
  });
});

const PERCENTAGE_CASES = [
  [0, 0, { percentageA: 0, percentageB: 0 }],
  [3, 0, { percentageA: 100, percentageB: 0 }],
  [1, 2, { percentageA: 33, percentageB: 67 }],
  [1, 7, { percentageA: 13, percentageB: 88 }],
];

for (const [voteCountA, voteCountB, expectedPercentages] of PERCENTAGE_CASES) {
  test(`calculateVotePercentages rounds ${voteCountA} votes against ${voteCountB}`, () => {
    assert.deepEqual(calculateVotePercentages({ voteCountA, voteCountB }), expectedPercentages);
  });
}

test('calculateVotePercentages adds up to 100 or 101 once there is a vote', () => {
  assertProperty(fc.integer({ min: 1, max: 1e6 }), fc.nat(1e6), (voteCountA, voteCountB) => {
    const { percentageA, percentageB } = calculateVotePercentages({ voteCountA, voteCountB });
    assert.ok([100, 101].includes(percentageA + percentageB));
  });
});

test('findRepeatedOptionErrors reports an option that differs only in case and accents', () => {
  const errors = findRepeatedOptionErrors({ options: ['Dräkon', 'Zarpazo', 'DRAKON', 'Bruma'] });

  assert.deepEqual(Object.keys(errors), ['options.2']);
});

test('findRepeatedOptionErrors accepts options that differ in punctuation', () => {
  assert.equal(findRepeatedOptionErrors({ options: ['1,5', '15', 'C', 'C#'] }), null);
});
