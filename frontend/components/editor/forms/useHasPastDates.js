import { getEventStatus } from '@estruendo/common/events';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../../hooks/useNow';
import { useAdapters } from '../../../hooks/useServices';

// The app can convert only its own zone's wall times. Elsewhere it assumes this late clock.
const PACIFIC_UTC_OFFSET = '-08:00';

/** Returns whether the event in the form of `control` has ended. */
export const useHasPastDates = (control) => {
  const now = useNow();
  const { device } = useAdapters();
  const [start, end, timeZone] = useWatch({ control, name: ['startsAt', 'endsAt', 'timeZone'] });
  const utcOffset = timeZone === device.getTimeZone() ? '' : PACIFIC_UTC_OFFSET;
  const toDateTime = ({ date, time }) => (date && time ? `${date}T${time}:00${utcOffset}` : null);
  const times = { startsAt: toDateTime(start), endsAt: toDateTime(end) };
  return times.startsAt !== null && getEventStatus(times, now) === 'past';
};
