import fc from 'fast-check';
import { addDays } from '../../utils/dates';
import { listStatusActions } from '../../utils/editor/eventActions';
import {
  EMPTY_WALL_TIME,
  EVENT_FORM,
  buildDuplicateValues,
  moveEndDate,
} from '../../utils/editor/eventForm';
import { buildTestEvent } from '../support/testRecords';

const { toValues, toInput } = EVENT_FORM;

test("the form shows and sends the venue's wall time, not the phone's", () => {
  const event = buildTestEvent({ endsAt: '2027-03-06T00:30:00.000Z', endOffsetMinutes: 60 });

  expect(toInput(toValues(event), event)).toMatchObject({
    startsAt: '2027-03-05T21:00',
    endsAt: '2027-03-06T01:30',
  });
});

test.each([
  ['postponed', '2027-03-05', 'postponed'],
  ['postponed', '2027-04-01', 'scheduled'],
  ['cancelled', '2027-04-01', 'cancelled'],
])('a %s event of 2027-03-05 that is saved for %s is %s', (status, date, expectedStatus) => {
  const event = buildTestEvent({ status, announcedStatus: status });
  const values = { ...toValues(event), startsAt: { date, time: '21:00' } };

  expect(toInput(values, event).status).toBe(expectedStatus);
});

test('a duplicate is scheduled, with no date, ticket link or sold-out mark', () => {
  const event = buildTestEvent({
    announcedStatus: 'cancelled',
    ticketUrl: 'https://example.com/madrid',
    isSoldOut: true,
  });

  expect(buildDuplicateValues(event)).toMatchObject({
    name: 'Gira Hierro y Ceniza',
    status: 'scheduled',
    startsAt: { date: null, time: '21:00' },
    ticketUrl: '',
    isSoldOut: false,
  });
});

test('moveEndDate keeps the number of days from start to end', () => {
  const dates = fc
    .integer({ min: 0, max: 1500 })
    .map((dayCount) => addDays('2027-01-01', dayCount));
  fc.assert(
    fc.property(dates, dates, fc.nat(31), (previousDate, date, dayCount) => {
      const endsAt = { date: addDays(previousDate, dayCount), time: '02:00' };
      expect(moveEndDate(endsAt, previousDate, date)).toEqual({
        date: addDays(date, dayCount),
        time: '02:00',
      });
    }),
    { seed: 1 },
  );
});

test('moveEndDate adds no end to an event without one', () => {
  expect(moveEndDate(EMPTY_WALL_TIME, '2027-03-05', '2027-04-01')).toEqual({
    date: null,
    time: null,
  });
});

test.each([
  ['scheduled', 'scheduled', ['postpone', 'cancel']],
  ['postponed', 'postponed', ['resume', 'cancel']],
  ['cancelled', 'cancelled', ['restore', 'postpone']],
  ['past', 'postponed', ['cancel']],
  ['past', 'scheduled', []],
])('a %s event announced as %s offers %j', (status, announcedStatus, expectedActions) => {
  expect(listStatusActions({ status, announcedStatus })).toEqual(expectedActions);
});
