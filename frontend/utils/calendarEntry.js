import { HOUR_MS } from '@estruendo/common/durations';
import { formatLocation } from './catalogueText';

const DEFAULT_DURATION_MS = 3 * HOUR_MS;

export const buildCalendarEntry = (event) => ({
  title: event.name,
  startDate: new Date(event.startsAt),
  endDate: new Date(event.endsAt ?? Date.parse(event.startsAt) + DEFAULT_DURATION_MS),
  timeZone: event.timeZone,
  location: `${event.venue}, ${formatLocation(event)}`,
  notes: [event.bands.map((band) => band.name).join(', '), event.ticketUrl]
    .filter(Boolean)
    .join('\n'),
});
