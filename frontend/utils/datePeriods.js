import dayjs from 'dayjs';
import { addDays } from './dates';

const getWeekend = (today) => {
  const dayCountToSunday = (7 - dayjs(today).day()) % 7;
  const dayCountToFriday = Math.max(dayCountToSunday - 2, 0);
  return { startDate: addDays(today, dayCountToFriday), endDate: addDays(today, dayCountToSunday) };
};

const RANGE_BUILDERS = {
  today: (today) => ({ startDate: today, endDate: today }),
  weekend: getWeekend,
  month: (today) => ({
    startDate: today,
    endDate: dayjs(today).endOf('month').format('YYYY-MM-DD'),
  }),
};

export const DATE_PERIODS = Object.keys(RANGE_BUILDERS);

/** Returns `{ startDate, endDate }` for what is left of `period`. A weekend starts on Friday. */
export const getPeriodRange = (period, today) => RANGE_BUILDERS[period](today);
