import i18n from '../../locales';
import { buildMessages } from '../../utils/notificationMessages';
import {
  buildTestNotification,
  buildTestNotifications,
  buildTestReleaseNotification,
  summarizeBands,
} from '../support/fakeInbox';
import { buildTestEvent } from '../support/testRecords';

const DATE_AND_VENUE = 'Vie 5 mar · 21:00 · Sala Caldera, Madrid';

const buildUpdate = (kind, changedFields, eventFields, fields) =>
  buildTestNotification({
    kind,
    changedFields,
    previousEvent: buildTestEvent(),
    event: buildTestEvent(eventFields),
    ...fields,
  });

const getLines = (notification) => {
  const [{ title, body }] = buildMessages([notification]);
  return [title, ...body.split('\n')];
};

afterEach(() => i18n.changeLanguage('es'));

test.each([
  [
    'a new concert',
    buildTestNotification(),
    ['Nuevo concierto: Gira Hierro y Ceniza', 'Con Yunque Negro', DATE_AND_VENUE],
  ],
  [
    'a new festival with five favourite bands',
    buildTestNotification({
      event: buildTestEvent({
        kind: 'festival',
        endsAt: '2027-03-07T22:00:00.000Z',
        endOffsetMinutes: 60,
      }),
      favouriteBands: summarizeBands('A', 'B', 'C', 'D', 'E'),
    }),
    [
      'Nuevo festival: Gira Hierro y Ceniza',
      'Con A, B, C y 2 más',
      '5–7 mar · Sala Caldera, Madrid',
    ],
  ],
  [
    'a city alert',
    buildTestNotification({ reason: 'city', favouriteBands: summarizeBands() }),
    ['Nuevo en tu ciudad: Gira Hierro y Ceniza', DATE_AND_VENUE],
  ],
  [
    'an imported tour',
    buildTestNotification({ kind: 'newEvents', eventCount: 6, bandId: 'yunque-negro' }),
    ['6 fechas nuevas: Yunque Negro', 'La primera: vie 5 mar · 21:00 · Sala Caldera, Madrid'],
  ],
  [
    'imported dates of two bands',
    buildTestNotification({
      kind: 'newEvents',
      eventCount: 3,
      favouriteBands: summarizeBands('A', 'B'),
    }),
    [
      '3 fechas nuevas: Gira Hierro y Ceniza y 2 más',
      'Con A, B',
      'La primera: vie 5 mar · 21:00 · Sala Caldera, Madrid',
    ],
  ],
  [
    'a new date and venue',
    buildUpdate('eventRescheduled', ['startsAt', 'venue'], {
      startsAt: '2027-04-02T19:00:00.000Z',
      startOffsetMinutes: 120,
      venue: 'La Nave',
    }),
    [
      'Cambio de fecha: Gira Hierro y Ceniza',
      'Ahora: vie 2 abr · 21:00',
      'Antes: vie 5 mar · 21:00',
      'Pasa de Sala Caldera a La Nave, Madrid',
    ],
  ],
  [
    'a date in the next year',
    buildUpdate('eventRescheduled', ['startsAt'], { startsAt: '2028-03-05T20:00:00.000Z' }),
    [
      'Cambio de fecha: Gira Hierro y Ceniza',
      'Ahora: 5 mar 2028 · 21:00',
      'Antes: vie 5 mar · 21:00',
      'Sala Caldera, Madrid',
    ],
  ],
  [
    'a new time on the same date',
    buildUpdate('eventRescheduled', ['startsAt'], { startsAt: '2027-03-05T19:30:00.000Z' }),
    [
      'Cambio de horario: Gira Hierro y Ceniza',
      'Ahora: vie 5 mar · 20:30',
      'Antes: vie 5 mar · 21:00',
      'Sala Caldera, Madrid',
    ],
  ],
  [
    'a postponement',
    buildUpdate('eventPostponed', ['status'], { status: 'postponed' }),
    ['Aplazado: Gira Hierro y Ceniza', 'Sin nueva fecha · Sala Caldera, Madrid'],
  ],
  [
    'a cancellation',
    buildUpdate('eventCancelled', ['status'], { status: 'cancelled' }),
    ['Cancelado: Gira Hierro y Ceniza', 'Vie 5 mar · Sala Caldera, Madrid'],
  ],
  [
    'an undone cancellation',
    buildUpdate('eventRestored', ['status']),
    ['Sigue en pie: Gira Hierro y Ceniza', DATE_AND_VENUE],
  ],
  [
    'a new city',
    buildUpdate('eventChanged', ['venue', 'city'], { venue: 'La Nave', city: 'Getafe' }),
    [
      'Cambio de lugar: Gira Hierro y Ceniza',
      'Pasa de Sala Caldera, Madrid a La Nave, Getafe',
      'Vie 5 mar · 21:00',
    ],
  ],
  [
    'a new lineup',
    buildUpdate(
      'eventChanged',
      ['lineup'],
      {},
      { addedBands: summarizeBands('A', 'B'), removedBands: summarizeBands('C') },
    ),
    [
      'Cambio de cartel: Gira Hierro y Ceniza',
      'Novedades en el cartel: A, B',
      'Baja en el cartel: C',
      DATE_AND_VENUE,
    ],
  ],
  [
    'a new end and lineup',
    buildUpdate(
      'eventChanged',
      ['endsAt', 'lineup'],
      { endsAt: '2027-03-06T00:00:00.000Z', endOffsetMinutes: 60 },
      { addedBands: summarizeBands('A') },
    ),
    [
      'Hay cambios: Gira Hierro y Ceniza',
      'Ahora termina: sáb 6 mar · 01:00',
      'Novedad en el cartel: A',
      DATE_AND_VENUE,
    ],
  ],
  [
    'a band name with markup',
    buildTestNotification({ favouriteBands: summarizeBands('<b>$t(tabs.news) {{count}}') }),
    ['Nuevo concierto: Gira Hierro y Ceniza', 'Con <b>$t(tabs.news) {{count}}', DATE_AND_VENUE],
  ],
  [
    'an unknown kind',
    buildTestNotification({ kind: 'eventSoldOut' }),
    ['Novedad: Gira Hierro y Ceniza', ''],
  ],
])('buildMessages words %s', (_, notification, expectedLines) => {
  expect(getLines(notification)).toEqual(expectedLines);
});

test('a releaseDate of 2027-03-05 reads 5 March in Mexico City', () => {
  expect(getLines(buildTestReleaseNotification())).toEqual([
    'Lanzamiento: «Ceniza», de Yunque Negro',
    'Fecha de salida: 5 de marzo de 2027',
  ]);
});

test('buildMessages follows the language', async () => {
  await i18n.changeLanguage('en');

  expect(getLines(buildTestNotification())).toEqual([
    'New concert: Gira Hierro y Ceniza',
    'With Yunque Negro',
    'Fri 5 Mar · 21:00 · Sala Caldera, Madrid',
  ]);
});

test('buildMessages returns three notifications separately, oldest first', () => {
  const messages = buildMessages(buildTestNotifications(3).reverse());

  expect(messages.map(({ id }) => id)).toEqual([
    'notification-1',
    'notification-2',
    'notification-3',
  ]);
});

test('buildMessages returns one summary for four notifications', () => {
  expect(buildMessages(buildTestNotifications(4).reverse())).toMatchObject([
    {
      title: 'Tienes 4 avisos nuevos',
      body: 'Nuevo concierto: Fecha 4\nNuevo concierto: Fecha 3\nNuevo concierto: Fecha 2\ny 1 más',
    },
  ]);
});

test('buildMessages omits a notification that was read on another phone', () => {
  expect(buildMessages([buildTestNotification({ isRead: true })])).toEqual([]);
});
