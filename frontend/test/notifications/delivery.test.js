import { HOUR_MS } from '@estruendo/common/durations';
import { act, screen } from '@testing-library/react-native';
import { listCachedRecords } from '../../services/cachedRecords';
import { buildQueryKey } from '../../services/queryClient';
import { refuseWith } from '../support/fakeBackend';
import {
  buildTestNotification,
  buildTestNotifications,
  createFakeInbox,
} from '../support/fakeInbox';
import { createFakePushGateway } from '../support/fakePushGateway';
import { renderApp, settleApp } from '../support/renderApp';
import { advanceToNextPoll, renderMemberApp, resumeApp } from '../support/testNotifications';
import { TEST_ACCOUNT_ID, buildPage, buildTestEvent } from '../support/testRecords';
import { startTestServices } from '../support/testServices';

const notification = buildTestNotification();
const listFavourites = { bands: [], events: [buildTestEvent()] };

const getPresentedIds = ({ pushGateway }) => pushGateway.presented.map(({ id }) => id);

const runBackgroundTask = ({ services }) => services.notifications.runBackgroundTask();

/** Starts the services with no screen, and runs the background task once. */
const startHeadlessApp = async () => {
  const inbox = createFakeInbox();
  const pushGateway = createFakePushGateway();
  const app = await startTestServices({
    accountId: TEST_ACCOUNT_ID,
    adapters: { pushGateway },
    responses: { ...inbox.responses, listFavourites },
  });
  await runBackgroundTask(app);
  return { ...app, inbox, pushGateway };
};

test('a new notification is presented by the next poll, and by no later one', async () => {
  const app = await renderMemberApp();
  app.inbox.add(notification);

  await advanceToNextPoll();
  expect(getPresentedIds(app)).toEqual(['notification-1']);

  await advanceToNextPoll();
  expect(getPresentedIds(app)).toEqual(['notification-1']);
});

test('a resume polls at once', async () => {
  const app = await renderMemberApp();
  app.inbox.add(notification);

  await resumeApp(app);

  expect(getPresentedIds(app)).toEqual(['notification-1']);
});

test('the timer does not poll in the background', async () => {
  const app = await renderMemberApp();
  act(() => app.adapters.device.emitForeground(false));
  app.backend.requests.length = 0;

  await advanceToNextPoll();

  expect(app.backend.requests).toEqual([]);
});

test('an empty poll costs one request', async () => {
  const { backend } = await renderMemberApp();
  backend.requests.length = 0;

  await advanceToNextPoll();

  expect(backend.requests).toMatchObject([
    { operation: 'listNotifications', input: { pollCursor: '0' } },
  ]);
});

test('a guest never polls', async () => {
  const { backend } = await renderApp();

  await advanceToNextPoll();

  expect(backend.getInputs('listNotifications')).toEqual([]);
});

test('a sign-in presents later notifications and none of the history', async () => {
  const [first, second] = buildTestNotifications(2);
  const app = await renderMemberApp({ accountId: null, notifications: [first] });
  await act(async () =>
    app.services.session.signIn(await app.adapters.auth.signInWithCustomToken(TEST_ACCOUNT_ID)),
  );
  await settleApp();
  app.inbox.add(second);

  await advanceToNextPoll();

  expect(getPresentedIds(app)).toEqual(['notification-2']);
});

test('a restart presents only what arrived since the last poll', async () => {
  const [first, second] = buildTestNotifications(2);
  const app = await renderMemberApp();
  app.inbox.add(first);
  await advanceToNextPoll();
  app.inbox.add(second);

  await app.restart();

  expect(getPresentedIds(app)).toEqual(['notification-1', 'notification-2']);
});

test('a failed poll loses no notification', async () => {
  const app = await renderMemberApp();
  app.inbox.add(notification);
  app.backend.responses.listNotifications = refuseWith(500, 'internal');
  await advanceToNextPoll();
  Object.assign(app.backend.responses, app.inbox.responses);

  await advanceToNextPoll();

  expect(getPresentedIds(app)).toEqual(['notification-1']);
});

test('a resume during the background task presents a notification once', async () => {
  const app = await renderMemberApp();
  app.inbox.add(notification);

  await Promise.all([runBackgroundTask(app), resumeApp(app)]);

  expect(getPresentedIds(app)).toEqual(['notification-1']);
});

test('a full storage does not repeat a notification', async () => {
  const app = await startHeadlessApp();
  app.adapters.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
  app.inbox.add(notification);

  await runBackgroundTask(app);
  await runBackgroundTask(app);

  expect(getPresentedIds(app)).toEqual(['notification-1']);
});

test('the background task presents a cancellation and removes its reminder with no screen', async () => {
  const app = await startHeadlessApp();
  expect([...app.pushGateway.scheduled.keys()]).toEqual(['trivia', 'event-gira-hierro']);
  const event = buildTestEvent({ status: 'cancelled' });
  app.backend.responses.listFavourites = { bands: [], events: [event] };
  app.inbox.add(buildTestNotification({ kind: 'eventCancelled', event }));

  await runBackgroundTask(app);

  expect(getPresentedIds(app)).toEqual(['notification-1']);
  expect([...app.pushGateway.scheduled.keys()]).toEqual(['trivia']);
});

test('a notification received in the background is in the inbox offline', async () => {
  const { backend, adapters, inbox, services } = await startHeadlessApp();
  inbox.add(notification);
  await runBackgroundTask({ services });
  backend.isReachable = false;

  await renderApp({
    path: 'inbox',
    accountId: TEST_ACCOUNT_ID,
    backend,
    storage: adapters.storage,
  });

  expect(screen.getByText('Gira Hierro y Ceniza')).toBeVisible();
});

test('a notification refreshes the open Agenda even if permission is denied', async () => {
  const app = await renderMemberApp({
    path: 'agenda',
    push: { permission: 'denied' },
    responses: { listEvents: buildPage([buildTestEvent()]) },
  });
  const event = buildTestEvent({ status: 'cancelled' });
  app.backend.responses.listEvents = buildPage([event]);
  app.inbox.add(buildTestNotification({ kind: 'eventCancelled', event }));

  await advanceToNextPoll();

  expect(screen.getByText('Cancelado')).toBeVisible();
  expect(getPresentedIds(app)).toEqual([]);
});

test('sign-out removes the cursor, the reminders, the presented messages and the task', async () => {
  const app = await renderMemberApp({ responses: { listFavourites } });
  app.inbox.add(notification);
  await advanceToNextPoll();
  expect(app.pushGateway.isBackgroundTaskEnabled).toBe(true);

  await act(app.services.session.signOut);
  await settleApp();

  expect(app.pushGateway).toMatchObject({ presented: [], isBackgroundTaskEnabled: false });
  expect(app.pushGateway.scheduled.size).toBe(0);
  expect(JSON.stringify([...app.adapters.storage.values])).not.toContain(TEST_ACCOUNT_ID);
});

test('a poll that is answered after sign-out presents and stores nothing', async () => {
  const app = await startHeadlessApp();
  app.inbox.add(notification);
  app.backend.responses.listNotifications = async (input) => {
    await app.services.session.signOut();
    return app.inbox.responses.listNotifications(input);
  };
  app.pushGateway.schedule.mockClear();

  await runBackgroundTask(app);

  expect(app.pushGateway.schedule).not.toHaveBeenCalled();
  expect(JSON.stringify([...app.adapters.storage.values])).not.toContain(TEST_ACCOUNT_ID);
});

test('the notification of a deleted event removes it from a list that is not on screen', async () => {
  const app = await startHeadlessApp();
  const { queryClient } = app.services;
  queryClient.setQueryData(buildQueryKey('listEvents', { country: 'ES' }), {
    pages: [buildPage([buildTestEvent()])],
    pageParams: [null],
  });
  app.inbox.add(buildTestNotification({ kind: 'eventCancelled', isEventDeleted: true }));
  app.backend.responses.listFavourites = { bands: [], events: [] };

  await runBackgroundTask(app);

  expect(listCachedRecords(queryClient, 'event')).toEqual([]);
});

test.each([
  [11, 1],
  [13, 2],
])(
  'a background task in a new process %i hours later brings the favourites requests to %i',
  async (hourCount, expectedCount) => {
    const app = await startHeadlessApp();
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);

    await runBackgroundTask(await app.restart());

    expect(app.backend.getInputs('listFavourites')).toHaveLength(expectedCount);
  },
);
