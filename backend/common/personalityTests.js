// The texts are in the app's `personality` translations, under the same ids and option indexes.

const TEST_QUESTION_COUNT = 8;
const TEST_OPTION_COUNT = 4;
const MAX_TEST_RESULT_COUNT = 100;

/** Each option is the points that it adds to result keys. */
const PERSONALITY_TESTS = {
  whichBand: {
    resultKeys: [
      'heroesDelSilencio',
      'ironMaiden',
      'sodaStereo',
      'acdc',
      'magoDeOz',
      'blackSabbath',
      'molotov',
      'queen',
    ],
    questions: [
      {
        id: 'alarm',
        options: [
          { ironMaiden: 5, acdc: 2 },
          { blackSabbath: 5, heroesDelSilencio: 2 },
          { molotov: 5, magoDeOz: 2 },
          { queen: 5, sodaStereo: 2 },
        ],
      },
      {
        id: 'outfit',
        options: [
          { heroesDelSilencio: 5, blackSabbath: 2 },
          { sodaStereo: 5, queen: 2 },
          { acdc: 5, molotov: 2 },
          { magoDeOz: 5, ironMaiden: 2 },
        ],
      },
      {
        id: 'groupChat',
        options: [
          { magoDeOz: 5, sodaStereo: 2 },
          { heroesDelSilencio: 5, blackSabbath: 2 },
          { ironMaiden: 5, queen: 2 },
          { molotov: 5, acdc: 2 },
        ],
      },
      {
        id: 'trip',
        options: [
          { acdc: 5, molotov: 2 },
          { queen: 5, magoDeOz: 2 },
          { sodaStereo: 5, heroesDelSilencio: 2 },
          { blackSabbath: 5, ironMaiden: 2 },
        ],
      },
      {
        id: 'heartbreak',
        options: [
          { queen: 5, blackSabbath: 2 },
          { acdc: 5, ironMaiden: 2 },
          { heroesDelSilencio: 5, sodaStereo: 2 },
          { magoDeOz: 5, molotov: 2 },
        ],
      },
      {
        id: 'neighbour',
        options: [
          { molotov: 5, acdc: 2 },
          { ironMaiden: 5, heroesDelSilencio: 2 },
          { sodaStereo: 5, magoDeOz: 2 },
          { blackSabbath: 5, queen: 2 },
        ],
      },
      {
        id: 'dinner',
        options: [
          { sodaStereo: 5, heroesDelSilencio: 2 },
          { magoDeOz: 5, queen: 2 },
          { molotov: 5, blackSabbath: 2 },
          { acdc: 5, ironMaiden: 2 },
        ],
      },
      {
        id: 'apocalypse',
        options: [
          { blackSabbath: 5, molotov: 2 },
          { ironMaiden: 5, acdc: 2 },
          { queen: 5, magoDeOz: 2 },
          { heroesDelSilencio: 5, sodaStereo: 2 },
        ],
      },
    ],
  },
  style: {
    resultKeys: [
      'heavyMetal',
      'punk',
      'thrashMetal',
      'grunge',
      'powerMetal',
      'blackMetal',
      'doomMetal',
      'progressiveMetal',
    ],
    questions: [
      {
        id: 'concert',
        options: [
          { heavyMetal: 5, powerMetal: 2 },
          { thrashMetal: 5, punk: 2 },
          { progressiveMetal: 5, doomMetal: 2 },
          { blackMetal: 5, grunge: 2 },
        ],
      },
      {
        id: 'furniture',
        options: [
          { powerMetal: 5, heavyMetal: 2 },
          { punk: 5, thrashMetal: 2 },
          { grunge: 5, blackMetal: 2 },
          { doomMetal: 5, progressiveMetal: 2 },
        ],
      },
      {
        id: 'coffee',
        options: [
          { blackMetal: 5, heavyMetal: 2 },
          { doomMetal: 5, grunge: 2 },
          { thrashMetal: 5, punk: 2 },
          { progressiveMetal: 5, powerMetal: 2 },
        ],
      },
      {
        id: 'pet',
        options: [
          { grunge: 5, doomMetal: 2 },
          { heavyMetal: 5, thrashMetal: 2 },
          { punk: 5, blackMetal: 2 },
          { powerMetal: 5, progressiveMetal: 2 },
        ],
      },
      {
        id: 'meeting',
        options: [
          { punk: 5, blackMetal: 2 },
          { powerMetal: 5, progressiveMetal: 2 },
          { doomMetal: 5, grunge: 2 },
          { thrashMetal: 5, heavyMetal: 2 },
        ],
      },
      {
        id: 'flood',
        options: [
          { progressiveMetal: 5, powerMetal: 2 },
          { blackMetal: 5, doomMetal: 2 },
          { heavyMetal: 5, thrashMetal: 2 },
          { grunge: 5, punk: 2 },
        ],
      },
      {
        id: 'sunday',
        options: [
          { doomMetal: 5, grunge: 2 },
          { punk: 5, thrashMetal: 2 },
          { blackMetal: 5, progressiveMetal: 2 },
          { heavyMetal: 5, powerMetal: 2 },
        ],
      },
      {
        id: 'confession',
        options: [
          { thrashMetal: 5, punk: 2 },
          { grunge: 5, doomMetal: 2 },
          { powerMetal: 5, heavyMetal: 2 },
          { progressiveMetal: 5, blackMetal: 2 },
        ],
      },
    ],
  },
};

const TEST_TYPES = Object.keys(PERSONALITY_TESTS);

/**
 * Returns the result key with the most points; a tie goes to the first in `resultKeys`.
 * `answers[i]` is the option index chosen for question `i`.
 */
const calculateResultKey = (testType, answers) => {
  const { resultKeys, questions } = PERSONALITY_TESTS[testType];
  const chosenOptions = questions.map((question, index) => question.options[answers[index]]);
  const totals = resultKeys.map((key) =>
    chosenOptions.reduce((total, points) => total + (points[key] ?? 0), 0),
  );
  return resultKeys[totals.indexOf(Math.max(...totals))];
};

module.exports = {
  TEST_QUESTION_COUNT,
  TEST_OPTION_COUNT,
  MAX_TEST_RESULT_COUNT,
  PERSONALITY_TESTS,
  TEST_TYPES,
  calculateResultKey,
};
