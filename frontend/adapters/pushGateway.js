import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

const TASK_NAME = 'receiveNotifications';
const TASK_INTERVAL_MINUTES = 15;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 reports `denied` before its first prompt; only `canAskAgain` tells the two apart.
const toPermission = ({ status, canAskAgain }) => {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
};

// Expo Go and the iOS simulator run no background task.
const canRunBackgroundTask = async () =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

const setChannels = async (channels) => {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  }
};

const schedule = ({ id, channelId, title, body, data, trigger }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId },
  });

const onReceive = (receiveNotifications) => {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  defineTask(TASK_NAME, async () => {
    await receiveNotifications();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
};

const onTap = (listener) => {
  const handleResponse = (response) => {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const coldStartResponse = Notifications.getLastNotificationResponse();
  if (coldStartResponse) {
    handleResponse(coldStartResponse);
  }
  return () => subscription.remove();
};

/**
 * The phone's half of PushGateway; the backend has `send`. A permission is `granted`, `denied` or
 * `undetermined`, and a message is `{ id, channelId, title, body, data }`.
 */
export const createPushGateway = () => ({
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  /** Shows the system's prompt, which on Android needs a channel. Resolves to the permission. */
  register: async (channels) => {
    await setChannels(channels);
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  /** Awaits its argument each time the system wakes the app. Call it at module scope. */
  onReceive,

  /** Calls `listener(data)` for each tap, and for the one that started the app. Returns its undo. */
  onTap,

  /** Creates or renames Android's channels, `[{ id, name }]`. */
  setChannels,

  /** Shows a message at its `trigger`, or now if it has none. It replaces one with the same `id`. */
  schedule,

  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      id: identifier,
      data: content.data,
    })),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  enableBackgroundTask: async () => {
    if (await canRunBackgroundTask()) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
    }
  },

  /** Removes every scheduled and presented message, and the background task. */
  clear: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    if (await canRunBackgroundTask()) {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  },

  openSettings: () => Linking.openSettings(),
});
