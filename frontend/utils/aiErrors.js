import { getErrorMessage } from './errorMessages';

const CODES_WITH_OWN_MESSAGE = [
  'dailyLimitReached',
  'rateLimited',
  'notFound',
  'unauthenticated',
  'idReused',
];

export const isDailyLimitError = (error) => error?.code === 'dailyLimitReached';

/** A timeout, a lost connection and a server error all read as a failed generation. */
export const getAiErrorMessage = (error) =>
  getErrorMessage(CODES_WITH_OWN_MESSAGE.includes(error.code) ? error : { code: 'aiFailed' });
