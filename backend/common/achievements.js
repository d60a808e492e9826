const ACHIEVEMENT_KINDS = [
  'triviaPerfect',
  'triviaStreak5',
  'firstSetlist',
  'tenFavourites',
  'battleVoter',
];

const ACHIEVEMENT_STREAK_LENGTH = 5;
const ACHIEVEMENT_FAVOURITE_COUNT = 10;

module.exports = { ACHIEVEMENT_KINDS, ACHIEVEMENT_STREAK_LENGTH, ACHIEVEMENT_FAVOURITE_COUNT };
