import i18n from '../locales';
import { addDays, formatDate, getLocalDate, isSameYear } from './dates';

/** Pairs ChatMessages into `{ id, date, question, answer }`, keeping their order. */
export const groupIntoExchanges = (messages) => {
  const exchangeById = new Map();
  for (const message of messages) {
    exchangeById.set(message.requestId, {
      ...exchangeById.get(message.requestId),
      id: message.requestId,
      date: getLocalDate(message.createdAt),
      ...(message.role === 'user' ? { question: message.text } : { answer: message }),
    });
  }
  // The two messages of the oldest exchange can expire at different times.
  return [...exchangeById.values()].filter(({ question, answer }) => question && answer);
};

export const formatChatDate = (date, today) => {
  if (date === today) {
    return i18n.t('time.today');
  }
  if (date === addDays(today, -1)) {
    return i18n.t('time.yesterday');
  }
  return formatDate(date, isSameYear(date, today) ? 'weekday' : 'weekdayWithYear');
};
