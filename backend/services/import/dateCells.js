const { LANGUAGES } = require('@estruendo/common/languages');
const deburr = require('lodash/deburr');
const { DateTime, Info } = require('luxon');
const { CellError } = require('./CellError');

// A date or time is parsed in UTC, which has no clock changes; the event's zone is applied later.
const PARSER_OPTIONS = { locale: 'en-US', zone: 'utc' };
const MIN_ABBREVIATION_LENGTH = 3;
const MAX_DATE_CELL_LENGTH = 80;

const buildParsers = (formats) =>
  formats.map((format) => DateTime.buildFormatParser(format, PARSER_OPTIONS));

// Luxon's `yy` also reads a four-digit year.
const DATE_PARSERS = buildParsers(['d M yy', 'yyyy M d', 'd MMM yy', 'MMM d yy', 'yyyy MMM d']);
const MONTH_FIRST_PARSERS = buildParsers(['M d yy']);
const TIME_PARSERS = buildParsers(['H mm', 'H', 'h mm a', 'h a']);

const listNames = (getNames) =>
  LANGUAGES.flatMap((locale) =>
    getNames('long', { locale }).map((name, index) => [deburr(name).toLowerCase(), index + 1]),
  );

const MONTHS = [...listNames(Info.months), ['setiembre', 9]];
const WEEKDAYS = listNames(Info.weekdays);
const MONTH_ABBREVIATIONS = Info.months('short', PARSER_OPTIONS);

const WEEKDAY_PREFIXES = WEEKDAYS.map(([name]) => name.slice(0, MIN_ABBREVIATION_LENGTH));
const FILLER_PATTERN = /\b(?:del?|a las?|of|at)\b|(?<=\d)(?:st|nd|rd|th|º)|,/g;
const SECONDS_PATTERN = /(?<=:\d\d):\d\d(?:\.\d+)?/;
// A bare "9" may mean 9:00 or 21:00.
const AMBIGUOUS_HOUR_PATTERN = /^(?:\d|1[0-2])$/;

// An optional weekday, the three parts of a date, and an optional time.
const DATE_TIME_PATTERN = new RegExp(
  `^(?:(?<weekday>(?:${WEEKDAY_PREFIXES.join('|')})[a-z]*)[. ]+)?` +
    '(?<date>\\w+[ /.-]+(?:\\d\\d?|[a-z]+)[ /.-]+(?:\\d{4}|\\d\\d?))\\.?(?:(?: [-–·] | |t)(?<time>.+))?$',
);

const normalizeCell = (cell) =>
  deburr(cell.slice(0, MAX_DATE_CELL_LENGTH))
    .toLowerCase()
    .replace(FILLER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();

const findNumber = (names, word) =>
  names.find(([name]) => word.length >= MIN_ABBREVIATION_LENGTH && name.startsWith(word))?.[1];

const parseParts = (parts, parsers) => {
  for (const parser of parsers) {
    const dateTime = DateTime.fromFormatParser(parts.join(' '), parser, PARSER_OPTIONS);
    if (dateTime.isValid) {
      return dateTime;
    }
  }
  return null;
};

/** Returns the minutes after midnight of "21:00", "21h", "21.30" or "9 p. m.", otherwise null. */
const findMinutes = (cell) => {
  if (AMBIGUOUS_HOUR_PATTERN.test(cell)) {
    return null;
  }
  const parts = normalizeCell(cell)
    .replace(SECONDS_PATTERN, '')
    .replace(/([ap])\.? ?m\.?$/, ' $1m')
    .split(/[ :.'’]|h(?:oras|rs?|s)?/)
    .filter(Boolean);
  const time = parseParts(parts, TIME_PARSERS);
  // Luxon reads 24:00 as 00:00 of the next day.
  return time && (parts[0] === '24' ? 24 : time.hour) * 60 + time.minute;
};

const parseTime = (cell) => {
  const minutes = findMinutes(cell);
  if (minutes === null) {
    throw new CellError('invalidTime', 'must have a time such as 21:00');
  }
  return minutes;
};

/** Returns `{ date, minutes }`: a DateTime at midnight UTC, and the time if the cell has one. */
const parseDateTime = (cell) => {
  const groups = DATE_TIME_PATTERN.exec(normalizeCell(cell))?.groups ?? { date: '' };
  const parts = groups.date
    .split(/[ /.-]+/)
    .map((part) => MONTH_ABBREVIATIONS[findNumber(MONTHS, part) - 1] ?? part);

  const date = parseParts(parts, DATE_PARSERS);
  if (!date && parseParts(parts, MONTH_FIRST_PARSERS)) {
    const message = 'has the month before the day; write every date of the file day first';
    throw new CellError('monthFirstDate', message);
  }
  if (!date) {
    throw new CellError('invalidDate', 'must be an existing date such as 15/03/2027');
  }
  if (groups.weekday && findNumber(WEEKDAYS, groups.weekday) !== date.weekday) {
    const params = { date: date.toISODate() };
    throw new CellError(
      'weekdayMismatch',
      `names another weekday than that of ${params.date}`,
      params,
    );
  }
  return { date, minutes: groups.time ? parseTime(groups.time) : null };
};

module.exports = { findMinutes, parseTime, parseDateTime };
