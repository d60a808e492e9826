import i18n from '../locales';
import { joinDetails } from './catalogueText';
import { formatLineup, formatShortEventDate } from './eventText';

export const hasTicketLink = (event) =>
  Boolean(event.ticketUrl) && ['scheduled', 'postponed'].includes(event.status);

/** Returns the `{ message, card }` that shares `event`. */
export const buildEventShare = (event) => {
  const status = event.status !== 'scheduled' && i18n.t(`events.badges.${event.status}`);
  const date = joinDetails(formatShortEventDate(event), status);
  const details = [formatLineup(event.bands), `${event.venue}, ${event.city}`].filter(Boolean);
  return {
    message: [event.name, date, ...details, hasTicketLink(event) && event.ticketUrl]
      .filter(Boolean)
      .join('\n'),
    card: {
      image: { imageUrl: event.imageUrl, recordId: event.id },
      overline: date,
      title: event.name,
      body: details.join('\n'),
    },
  };
};
