const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const attempt = require('lodash/attempt');
const { DateTime } = require('luxon');
const { CellError } = require('../../services/import/CellError');
const { parseEventEnd, parseEventTime } = require('../../services/import/eventTimeCells');

const WALL_TIME_CELLS = {
  '2027-03-15T21:00': [
    '15/03/2027 21:00',
    '15-3-27 21:00:00',
    '15.03.2027 21.00',
    '2027-03-15T21:00',
    '2027/03/15 21:00:00.000',
    '15 de marzo de 2027 a las 21h',
    'Lunes, 15 de Marzo del 2027, 21:00 hrs.',
    'lun. 15 mar. 2027 - 21 h',
    '15-mar-27 9 p. m.',
    '15/03/2027 9:00:00 PM',
    'Monday, March 15th, 2027 at 9pm',
    'Mar 15, 2027 9 pm',
  ],
  '2027-03-16T21:30': ['mar 16/03/2027 21.30', '16/03/2027 21h30', '16/03/2027 21:30 horas'],
  '2027-09-04T00:30': ['4 sept 2027 0:30', '4-sep-27 12:30 a. m.', '4 de setiembre de 2027 00:30'],
  '2027-03-16T00:00': ['15/03/2027 24:00'],
};

for (const [expectedWallTime, cells] of Object.entries(WALL_TIME_CELLS)) {
  for (const cell of cells) {
    test(`parseEventTime reads "${cell}" as ${expectedWallTime}`, () => {
      assert.equal(parseEventTime(cell), expectedWallTime);
    });
  }
}

const INVALID_CELLS = {
  monthFirstDate: ['03/15/2027 21:00', '3/15/27 9:00 PM'],
  invalidDate: [
    '31/02/2027 21:00',
    '15/03 21:00',
    '15 de marzo 21h',
    '46461,875',
    '2-4 julio 2027',
    'pronto',
  ],
  missingTime: ['15/03/2027', '15 marzo 27'],
  invalidTime: [
    '15/03/2027 25:00',
    '15/03/2027 21.3',
    '2027-03-15 21:00-02:00',
    '15/03/2027 20 - 23 h',
    '15/03/2027 9',
  ],
  weekdayMismatch: ['sábado 15/03/2027 21:00'],
};

for (const [code, cells] of Object.entries(INVALID_CELLS)) {
  for (const cell of cells) {
    test(`parseEventTime throws ${code} for "${cell}"`, () => {
      assert.throws(() => parseEventTime(cell), { code });
    });
  }
}

test('parseEventTime prefers the time column to the 0:00 that a spreadsheet adds', () => {
  assert.equal(parseEventTime('15/03/2027 0:00', 21 * 60), '2027-03-15T21:00');
});

test('parseEventTime throws conflictingTime when the cell and the time column differ', () => {
  assert.throws(() => parseEventTime('15/03/2027 20:00', 21 * 60), { code: 'conflictingTime' });
});

test('parseEventEnd puts a later time without a date on the start date', () => {
  assert.equal(parseEventEnd('23:30', undefined, '2027-03-15T21:00'), '2027-03-15T23:30');
});

test('parseEventEnd puts a morning time without a date on the next date', () => {
  assert.equal(parseEventEnd(undefined, 2 * 60, '2027-03-15T21:00'), '2027-03-16T02:00');
});

test('parseEventTime reads any wall time in any day-first format and language', () => {
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2059-01-01'),
    noInvalidDate: true,
  });
  const dateFormats = fc.constantFrom('d/M/yy', 'dd.MM.yyyy', 'yyyy-MM-dd', 'ccc d MMM yy', 'DDDD');
  const timeFormats = fc.constantFrom('H:mm', 'HH.mm', "H'h'mm", 'h:mm a', 'HH:mm:ss');
  const property = fc.property(
    dates,
    dateFormats,
    timeFormats,
    fc.constantFrom('es', 'en'),
    (date, dateFormat, timeFormat, locale) => {
      const cell = DateTime.fromJSDate(date, { zone: 'utc', locale }).toFormat(
        `${dateFormat} ${timeFormat}`,
      );
      assert.equal(parseEventTime(cell), date.toISOString().slice(0, 16));
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('parseEventTime returns a string or throws a CellError for any text', () => {
  const cells = fc.string({ unit: fc.constantFrom(...'0123/-.: hT', '2027', 'mar', 'pm') });
  const property = fc.property(cells, (cell) => {
    const result = attempt(parseEventTime, cell);
    return typeof result === 'string' || result instanceof CellError;
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
