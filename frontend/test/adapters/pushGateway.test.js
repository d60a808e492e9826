import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createPushGateway } from '../../adapters/pushGateway';
import { planReminders } from '../../utils/reminders';
import { TEST_NOW, buildTestEvent, buildTestProfile } from '../support/testRecords';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-background-task');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;
const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
const CHANNELS = [{ id: 'concerts', name: 'Conciertos' }];
const data = { route: { name: 'Inbox' } };
const response = { notification: { request: { content: { data } } } };
const pushGateway = createPushGateway();

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('getPermission reads %j as %s', async (permissionResponse, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permissionResponse);

  expect(await pushGateway.getPermission()).toBe(expectedPermission);
});

test('register creates the channels before the prompt on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('concerts', {
      name: 'Conciertos',
      importance: AndroidImportance.HIGH,
    });
    return { status: 'granted' };
  });

  expect(await pushGateway.register(CHANNELS)).toBe('granted');
});

test('register resolves to denied after a refusal on iOS', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await pushGateway.register(CHANNELS)).toBe('denied');
  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test('schedule presents a message without a trigger on its channel', async () => {
  await pushGateway.schedule({
    id: 'a',
    channelId: 'concerts',
    title: 'Título',
    body: 'Texto',
    data,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Título', body: 'Texto', data, sound: true },
    trigger: { channelId: 'concerts' },
  });
});

test("schedule gives planned reminders the library's daily and date triggers", () => {
  planReminders({ profile: buildTestProfile(), events: [buildTestEvent()], now: TEST_NOW }).forEach(
    pushGateway.schedule,
  );

  expect(
    Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger),
  ).toEqual([
    { type: SchedulableTriggerInputTypes.DAILY, hour: 18, minute: 0, channelId: 'trivia' },
    {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date('2027-03-04T16:00:00Z'),
      channelId: 'concerts',
    },
  ]);
});

test('listScheduled returns the id and data of each request', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'trivia', content: { data } },
  ]);

  expect(await pushGateway.listScheduled()).toEqual([{ id: 'trivia', data }]);
});

test('onReceive shows notifications in the foreground', async () => {
  pushGateway.onReceive(jest.fn());
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the registered background task runs the function given to onReceive', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
  const receiveNotifications = jest.fn();
  pushGateway.onReceive(receiveNotifications);
  await pushGateway.enableBackgroundTask();
  const [taskName, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(receiveNotifications).toHaveBeenCalledTimes(1);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('enableBackgroundTask registers nothing where tasks are restricted, as in Expo Go', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

  await pushGateway.enableBackgroundTask();

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('onTap reports and clears the tap that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  pushGateway.onTap(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('onTap reports later taps until it is undone', () => {
  const remove = jest.fn();
  Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
  const listener = jest.fn();

  const unsubscribe = pushGateway.onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[data]]);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('clear removes scheduled and presented notifications, and the background task', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);

  await pushGateway.clear();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('receiveNotifications');
});
