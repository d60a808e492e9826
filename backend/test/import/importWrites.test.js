const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { sendNotifications } = require('../../jobs/sendNotifications');
const { getCollection, readQuery } = require('../../models/database');
const { eventType } = require('../../services/editor/eventType');
const { RECORDS_PER_COMMIT } = require('../../services/editor/recordWrites');
const { countReads } = require('../support/testDatabase');
const { createTestBand, createTestEvent, createTestEvents } = require('../support/testRecords');
const {
  buildEventCsv,
  buildImportInput,
  setUpImportApi,
  summarizeErrors,
} = require('./importSupport');

const api = setUpImportApi();

const TOUR_DATE_COUNT = RECORDS_PER_COMMIT + 5;

const buildTourCsv = (rowCount) =>
  buildEventCsv(...times(rowCount, (index) => ({ sala: `Sala ${index}`, bandas: 'Yunque Negro' })));

const countEvents = async () => (await api.guest.listAll('listEvents')).length;

const createFollowedBand = async () => {
  const band = await createTestBand();
  const member = await api.signInAsMember();
  await member.call('toggleFavourite', {
    targetType: 'band',
    targetId: band.id,
    isFavourite: true,
  });
};

/** Runs the stored notification jobs, and resolves to the notifications that they send. */
const runNotificationJobs = async () => {
  const notifications = [];
  const pushGateway = { send: async (userId, notification) => notifications.push(notification) };
  for (const job of await readQuery(getCollection('notificationJobs'))) {
    await sendNotifications(job.id, { pushGateway });
  }
  return notifications;
};

const listNotifiedEventCounts = async () =>
  (await runNotificationJobs()).map((notification) => notification.eventCount);

test('importRecords previews each row in a dry run and writes nothing', async () => {
  await createTestEvent({ name: 'NOCHE DE ACERO', startsAt: '2027-04-03T19:00:00Z' });
  const file = buildEventCsv({}, { inicio: '04/04/2027 20:30' });

  assert.deepEqual(await api.importFile('event', file, { isDryRun: true }), {
    createdCount: 1,
    existingCount: 1,
    errors: [],
    ignoredColumns: [],
    rows: [
      {
        row: 2,
        label: 'Noche de Acero',
        detail: 'sáb, 3 abr 2027, 21:00 · Sala Caldera, Madrid',
        status: 'existing',
      },
      {
        row: 3,
        label: 'Noche de Acero',
        detail: 'dom, 4 abr 2027, 20:30 · Sala Caldera, Madrid',
        status: 'created',
      },
    ],
  });
  assert.equal(await countEvents(), 1);
});

test('importRecords does not duplicate an event that a form created', async () => {
  await api.editor.call('saveEvent', {
    id: 'from-form',
    name: 'Noche de acero',
    venue: 'Sala Caldera',
    city: 'Madrid',
    country: 'ES',
    startsAt: '2027-04-03T21:00',
    bandIds: [],
  });

  const { createdCount, existingCount } = await api.importFile('event', buildEventCsv({}));

  assert.deepEqual([createdCount, existingCount, await countEvents()], [0, 1, 1]);
});

test('importRecords creates one event for a row repeated in another spelling', async () => {
  const file = buildEventCsv({}, { nombre: 'NOCHE DE ACERO', inicio: '3 de abril de 2027 21h' });

  const { createdCount, existingCount } = await api.importFile('event', file);

  assert.deepEqual([createdCount, existingCount, await countEvents()], [1, 1, 1]);
});

test('importRecords reports a row that repeats an event with other values', async () => {
  const result = await api.importFile(
    'event',
    buildEventCsv({ precio: '20 €' }, { precio: '25 €' }),
  );

  assert.deepEqual(summarizeErrors(result), [[3, null, 'conflictingRow']]);
  assert.equal(result.errors[0].params.otherRow, 2);
});

test('importRecords neither restores nor duplicates an event rescheduled since its import', async () => {
  const event = await api.importEvent({});
  await api.editor.call('saveEvent', { ...event, startsAt: '2027-05-01T19:00:00Z' });

  await api.importFile('event', buildEventCsv({}));

  const events = await api.guest.listAll('listEvents');
  assert.deepEqual(
    events.map(({ startsAt }) => startsAt),
    ['2027-05-01T19:00:00.000Z'],
  );
});

test('importRecords adds nothing and notifies no one for a file imported before', async () => {
  await createFollowedBand();
  await api.importFile('event', buildTourCsv(3));
  await runNotificationJobs();

  const { createdCount, existingCount } = await api.importFile('event', buildTourCsv(3));

  assert.deepEqual([createdCount, existingCount, await listNotifiedEventCounts()], [0, 3, []]);
});

test('importRecords announces only the new rows of an extended file', async () => {
  await createFollowedBand();
  await api.importFile('event', buildTourCsv(3));
  await runNotificationJobs();

  await api.importFile('event', buildTourCsv(5));

  assert.deepEqual(await listNotifiedEventCounts(), [2]);
});

test('importRecords completes an interrupted import with one notification for all its dates', async (context) => {
  await createFollowedBand();
  const input = buildImportInput('event', buildTourCsv(TOUR_DATE_COUNT));
  const failCommit = () => {
    throw new Error('Simulated failure of the second commit');
  };
  context.mock.method(eventType, 'write').mock.mockImplementationOnce(failCommit, 1);
  await api.editor.request('importRecords', input);
  assert.equal(await countEvents(), RECORDS_PER_COMMIT);

  await api.editor.call('importRecords', input);

  assert.equal(await countEvents(), TOUR_DATE_COUNT);
  assert.deepEqual(await listNotifiedEventCounts(), [TOUR_DATE_COUNT]);
});

test('importRecords stores and announces a file once when it arrives twice at once', async () => {
  await createFollowedBand();

  const [first, second] = await Promise.all(
    times(2, () => api.importFile('event', buildTourCsv(3))),
  );

  assert.equal(first.createdCount + second.createdCount, 3);
  assert.deepEqual(await listNotifiedEventCounts(), [3]);
});

test('importRecords reads no more documents when the catalogue has simultaneous events', async () => {
  const band = await createTestBand();
  const previewTour = () => api.importFile('event', buildTourCsv(5), { isDryRun: true });
  const expectedReadCount = await countReads(previewTour);

  await createTestEvents(times(50, () => ({ bands: [band], startsAt: '2027-04-03T19:00:00Z' })));

  assert.equal(await countReads(previewTour), expectedReadCount);
});
