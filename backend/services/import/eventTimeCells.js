const { DateTime } = require('luxon');
const { CellError } = require('./CellError');
const { findMinutes, parseDateTime } = require('./dateCells');

const WALL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm";
// Without a T or seconds, "2027-04-03 21:00-02:00" is a range of hours and not an offset.
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\d(?:T[\d:.]+| [\d:.]{8,})(?:Z|[+-]\d\d:\d\d)$/;
const NOON_MINUTES = 12 * 60;

/**
 * Returns the venue's wall time, or the instant if `cell` has an ISO 8601 offset.
 * `columnMinutes` is the optional value of the separate time column.
 */
const parseEventTime = (cell, columnMinutes) => {
  if (INSTANT_PATTERN.test(cell)) {
    return cell.replace(' ', 'T');
  }
  const { date, minutes: cellMinutes } = parseDateTime(cell);
  const minutes = columnMinutes ?? cellMinutes;
  if (minutes === null) {
    throw new CellError('missingTime', 'must have a time after the date, such as 21:00');
  }
  // Spreadsheets write 0:00 after a date that has no time, so that value is no conflict.
  if (cellMinutes && cellMinutes !== minutes) {
    throw new CellError('conflictingTime', 'has another time than the time column');
  }
  return date.plus({ minutes }).toFormat(WALL_TIME_FORMAT);
};

/** Returns the wall time of an end with no date: on the start's date, or the next morning. */
const addStartDate = (minutes, startsAt) => {
  const start = DateTime.fromISO(startsAt, { zone: 'utc', setZone: true });
  const end = start.startOf('day').plus({ minutes });
  const isNextMorning = end < start && minutes < NOON_MINUTES;
  return end.plus({ days: Number(isNextMorning) }).toFormat(WALL_TIME_FORMAT);
};

/** As `parseEventTime`. The end is optional, and may be a time alone, in either column. */
const parseEventEnd = (cell, columnMinutes, startsAt) => {
  const minutes = cell ? findMinutes(cell) : columnMinutes;
  if (minutes === null) {
    return parseEventTime(cell, columnMinutes);
  }
  return minutes === undefined || !startsAt ? undefined : addStartDate(minutes, startsAt);
};

module.exports = { parseEventTime, parseEventEnd };
