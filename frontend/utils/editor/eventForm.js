import { DAY_MS, MINUTE_MS } from '@estruendo/common/durations';
import { eventSchema } from '@estruendo/common/schemas/event';
import { addDays } from '../dates';

const DEFAULT_START_TIME = '21:00';

export const EMPTY_WALL_TIME = { date: null, time: null };

/** Returns the `{ date, time }` that a clock at `utcOffsetMinutes` shows at `instant`. */
const toWallTime = (instant, utcOffsetMinutes) => {
  const text = new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
};

// The schema reports an empty string as a missing value.
const toWallTimeInput = ({ date, time }) => (date ? `${date}T${time}` : '');

const countDaysBetween = (firstDate, lastDate) =>
  (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;

export const toBandValue = ({ id, name }) => ({ id, name });

const toValues = (event) => ({
  kind: event.kind,
  name: event.name,
  bands: event.bands.map(toBandValue),
  venue: event.venue,
  country: event.country,
  city: event.city,
  timeZone: event.timeZone,
  startsAt: toWallTime(event.startsAt, event.startOffsetMinutes),
  endsAt: event.endsAt ? toWallTime(event.endsAt, event.endOffsetMinutes) : EMPTY_WALL_TIME,
  ticketUrl: event.ticketUrl ?? '',
  price: event.price ?? '',
  isSoldOut: event.isSoldOut,
  description: event.description ?? '',
  imageUrl: event.imageUrl,
  status: event.announcedStatus,
});

/** A postponed `event` that gets another date is scheduled again. */
const resolveStatus = ({ status, startsAt }, event) =>
  status === 'postponed' && event && startsAt.date !== toValues(event).startsAt.date
    ? 'scheduled'
    : status;

const toInput = ({ bands, ...values }, event) => ({
  ...values,
  bandIds: bands.map((band) => band.id),
  startsAt: toWallTimeInput(values.startsAt),
  endsAt: values.endsAt.time && toWallTimeInput(values.endsAt),
  ticketUrl: values.ticketUrl.trim() || null,
  status: resolveStatus(values, event),
});

export const EVENT_FORM = {
  schema: eventSchema,
  fieldNames: { bandIds: 'bands' },
  emptyValues: {
    kind: 'concert',
    name: '',
    bands: [],
    venue: '',
    country: null,
    city: '',
    timeZone: null,
    startsAt: { date: null, time: DEFAULT_START_TIME },
    endsAt: EMPTY_WALL_TIME,
    ticketUrl: '',
    price: '',
    isSoldOut: false,
    description: '',
    imageUrl: null,
    status: 'scheduled',
  },
  toValues,
  toInput,
};

/** Clears the dates. `dayOffset` lets `moveEndDate` restore the event's length. */
export const buildRescheduleValues = (event) => {
  const { startsAt, endsAt } = toValues(event);
  return {
    status: 'scheduled',
    startsAt: { ...startsAt, date: null },
    endsAt: endsAt.date
      ? { ...endsAt, date: null, dayOffset: countDaysBetween(startsAt.date, endsAt.date) }
      : endsAt,
  };
};

/** Tickets belong to one date, so a duplicate has no link and is not sold out. */
export const buildDuplicateValues = (event) => ({
  ...toValues(event),
  ...buildRescheduleValues(event),
  ticketUrl: '',
  isSoldOut: false,
});

/** Returns the first date on which `endTime` follows `startsAt`, or null without a start date. */
export const getDefaultEndDate = (startsAt, endTime) =>
  startsAt.date && addDays(startsAt.date, endTime > startsAt.time ? 0 : 1);

/** Returns `endsAt` after the start moves from `previousStartDate` to `startDate`. */
export const moveEndDate = (endsAt, previousStartDate, startDate) => {
  const dayOffset = endsAt.dayOffset ?? countDaysBetween(previousStartDate, endsAt.date);
  // dayOffset is NaN if either date is null.
  return dayOffset >= 0 ? { date: addDays(startDate, dayOffset), time: endsAt.time } : endsAt;
};
