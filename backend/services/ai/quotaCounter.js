const { getLocalDate } = require('../../utils/dates');

/**
 * Returns `storedCounter` while its date lasts, otherwise an empty counter for today. The date must
 * have ended both in `timeZone` and in the zone where counting began, so changing zones never
 * resets the count early and no date is counted twice.
 */
const getCurrentCounter = (storedCounter, now, timeZone) => {
  const isCurrent =
    storedCounter &&
    [timeZone, storedCounter.timeZone].some(
      (zone) => getLocalDate(now, zone) <= storedCounter.date,
    );
  return isCurrent
    ? storedCounter
    : { date: getLocalDate(now, timeZone), timeZone, messageCount: 0 };
};

module.exports = { getCurrentCounter };
