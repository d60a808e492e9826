import { DAY_MS } from '@estruendo/common/durations';
import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { setPreferences } from '../../store/preferencesSlice';
import { planReminders } from '../../utils/reminders';
import { pressControl, settleApp } from '../support/renderApp';
import { renderMemberApp, resumeApp } from '../support/testNotifications';
import { TEST_NOW, buildPage, buildTestEvent } from '../support/testRecords';

const event = buildTestEvent();
const DAILY_TRIGGER = { type: 'daily', hour: 18, minute: 0 };

const planEventReminders = (events) =>
  planReminders({ profile: { notifyConcerts: true }, events, now: TEST_NOW });

const buildEventInDays = (dayCount, fields) =>
  buildTestEvent({
    id: String(dayCount),
    startsAt: new Date(TEST_NOW.getTime() + dayCount * DAY_MS).toISOString(),
    ...fields,
  });

const renderWithFavourite = (options) =>
  renderMemberApp({ responses: { listFavourites: { bands: [], events: [event] } }, ...options });

const getScheduledIds = ({ pushGateway }) => [...pushGateway.scheduled.keys()];

const getRequestedTriggers = ({ pushGateway }) =>
  pushGateway.schedule.mock.calls.map(([message]) => message.trigger);

test("planReminders reminds of a Madrid event at 10:00 the day before in the phone's zone", () => {
  expect(planEventReminders([event])).toMatchObject([
    {
      title: 'Mañana: Gira Hierro y Ceniza',
      body: '21:00 · Sala Caldera, Madrid',
      trigger: { type: 'date', date: new Date('2027-03-04T10:00:00-06:00') },
    },
  ]);
});

test('planReminders returns the first 50 scheduled events after today, in date order', () => {
  const statusArbitrary = fc.constantFrom('scheduled', 'scheduled', 'postponed', 'cancelled');
  const entriesArbitrary = fc.uniqueArray(
    fc.tuple(fc.integer({ min: -5, max: 400 }), statusArbitrary),
    {
      selector: ([dayCount]) => dayCount,
      maxLength: 200,
      size: 'max',
    },
  );

  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const events = entries.map(([dayCount, status]) => buildEventInDays(dayCount, { status }));
      const expectedIds = entries
        .filter(([dayCount, status]) => dayCount > 0 && status === 'scheduled')
        .sort(([first], [second]) => first - second)
        .slice(0, 50)
        .map(([dayCount]) => `event-${dayCount}`);

      expect(planEventReminders(events).map(({ id }) => id)).toEqual(expectedIds);
    }),
    { seed: 4, numRuns: 30 },
  );
});

test('the trivia reminder stays one daily 18:00 trigger across a clock change', async () => {
  const app = await renderMemberApp({ push: { permission: 'denied' } });
  app.pushGateway.permission = 'granted';
  app.adapters.device.getTimeZone.mockReturnValue('Europe/Madrid');

  for (const instant of ['2027-03-27T18:05+01:00', '2027-03-28T18:05+02:00']) {
    jest.setSystemTime(new Date(instant));
    await resumeApp(app);
  }

  expect(getRequestedTriggers(app)).toEqual([DAILY_TRIGGER]);
});

test('the trivia reminder is replaced once after a flight to another time zone', async () => {
  const app = await renderMemberApp();
  app.pushGateway.schedule.mockClear();
  app.adapters.device.getTimeZone.mockReturnValue('Europe/Madrid');

  await resumeApp(app);
  await resumeApp(app);

  expect(getRequestedTriggers(app)).toEqual([DAILY_TRIGGER]);
  expect(getScheduledIds(app)).toEqual(['trivia']);
});

test('a due reminder that the system has not delivered stays scheduled', async () => {
  const app = await renderWithFavourite();
  jest.setSystemTime(new Date('2027-03-04T10:05:00-06:00'));

  await resumeApp(app);

  expect(getScheduledIds(app)).toEqual(['trivia', 'event-gira-hierro']);
});

test('a delivered reminder is not scheduled again', async () => {
  const app = await renderWithFavourite();
  jest.setSystemTime(new Date('2027-03-04T10:05:00-06:00'));
  app.pushGateway.scheduled.delete('event-gira-hierro');

  await resumeApp(app);

  expect(getScheduledIds(app)).toEqual(['trivia']);
});

test('a favourite added and removed offline schedules and cancels its reminder', async () => {
  const app = await renderMemberApp({
    path: 'agenda',
    responses: { listEvents: buildPage([event]) },
  });
  await app.setOnline(false);

  await pressControl(/^Añadir Gira Hierro/);
  expect(getScheduledIds(app)).toEqual(['trivia', 'event-gira-hierro']);

  await pressControl(/^Quitar Gira Hierro/);
  expect(getScheduledIds(app)).toEqual(['trivia']);
});

test.each([
  [/^Trivia/, ['event-gira-hierro']],
  [/^Conciertos/, ['trivia']],
])('turning off the toggle %s leaves the reminders %j', async (name, expectedIds) => {
  const app = await renderWithFavourite({ path: 'settings' });

  await pressControl(name, 'switch');

  expect(getScheduledIds(app)).toEqual(expectedIds);
});

test('a change of language rewords the scheduled reminders', async () => {
  const { services, pushGateway } = await renderWithFavourite();

  await act(async () => services.store.dispatch(setPreferences({ language: 'en' })));
  await settleApp();

  expect([...pushGateway.scheduled.values()].map(({ title }) => title)).toEqual([
    "Today's trivia is waiting",
    'Tomorrow: Gira Hierro y Ceniza',
  ]);
});

test('a guest has no reminders', async () => {
  const app = await renderMemberApp({ accountId: null });

  expect(getScheduledIds(app)).toEqual([]);
});
