import { ROUND_QUESTION_COUNT } from '@estruendo/common/trivia';
import i18n from '../locales';
import { formatDate } from './dates';

const RANKS = [
  { minScore: ROUND_QUESTION_COUNT, name: 'perfect', artwork: 'crowd-violet' },
  { minScore: 8, name: 'headliner', artwork: 'crowd-crimson' },
  { minScore: 5, name: 'opener', artwork: 'crowd-teal' },
  { minScore: 0, name: 'rehearsal', artwork: 'lightning-cobalt' },
];

export const getScoreRank = (score) => RANKS.find(({ minScore }) => score >= minScore);

export const formatScore = (score) => `${score}/${ROUND_QUESTION_COUNT}`;

/** `date` is that of a daily set; a random round has none. */
export const formatRoundTitle = (date) =>
  date
    ? i18n.t('trivia.dailyTitle', { date: formatDate(date, 'dayMonth') })
    : i18n.t('games.tiles.trivia');
