import { SECOND_MS } from '@estruendo/common/durations';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { selectAccountId } from '../../store/sessionSlice';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { buildMessages, listChannels } from '../../utils/notificationMessages';
import { planReminders } from '../../utils/reminders';
import { createInboxPoller } from './inboxPoller';
import { createMemberData } from './memberData';
import { scheduleReminders } from './reminderScheduler';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Presents the member's new notifications and keeps their reminders scheduled. */
export const createNotificationService = (services) => {
  const { api, store, offlineCache, restore } = services;
  const { device, pushGateway, storage } = services.adapters;
  const poller = createInboxPoller({ api, store, storage });
  const memberData = createMemberData(services);
  const runInOrder = createTaskQueue();
  const getAccountId = () => selectAccountId(store.getState());

  // If the system refuses a message, the inbox still has it; the next update retries a reminder.
  const runIfPermitted = (accountId, task) =>
    runInOrder(async () => {
      const isGranted = (await pushGateway.getPermission()) === 'granted';
      if (isGranted && accountId !== null && accountId === getAccountId()) {
        await pushGateway.setChannels(listChannels());
        await task();
      }
    }).catch(() => {});

  const removeAccountData = () =>
    Promise.allSettled([poller.clear(), runInOrder(pushGateway.clear)]);

  const receiveNotifications = async (accountId) => {
    const result = await poller.poll(accountId);
    if (result && accountId === getAccountId()) {
      await Promise.all([
        ...buildMessages(result.items).map((message) =>
          runIfPermitted(accountId, () => pushGateway.schedule(message)),
        ),
        memberData.applyPoll(result, accountId),
      ]);
    }
  };

  const updateReminders = () => {
    const accountId = getAccountId();
    return runIfPermitted(accountId, async () => {
      const profile = memberData.readResult('getProfile', accountId);
      const favourites = memberData.readResult('listFavourites', accountId);
      if (profile && favourites) {
        const now = device.getNow();
        const reminders = planReminders({ profile, events: favourites.events, now });
        await scheduleReminders(pushGateway, reminders, { now, timeZone: device.getTimeZone() });
      }
      await pushGateway.enableBackgroundTask();
    });
  };

  const refreshMemberData = async (accountId) => {
    await receiveNotifications(accountId);
    if (accountId === getAccountId()) {
      await Promise.all([
        memberData.prefetchResult('getProfile', accountId),
        memberData.prefetchResult('listFavourites', accountId),
      ]);
    }
  };

  /** Polls for `accountId` while the app is in the foreground. Returns the function that stops. */
  const startPolling = (accountId) => {
    const refreshIfActive = () => {
      if (focusManager.isFocused() && onlineManager.isOnline()) {
        refreshMemberData(accountId);
      }
    };
    refreshIfActive();
    const intervalId = setInterval(refreshIfActive, POLL_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(intervalId),
      focusManager.subscribe(refreshIfActive),
      focusManager.subscribe((isFocused) => isFocused && updateReminders()),
      onlineManager.subscribe(refreshIfActive),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };

  const runBackgroundTask = async () => {
    await restore();
    if (getAccountId()) {
      await refreshMemberData(getAccountId());
    }
    // The session can expire during the refresh.
    await (getAccountId() ? updateReminders() : removeAccountData());
    await offlineCache.flush();
  };

  return { startPolling, updateReminders, removeAccountData, runBackgroundTask };
};
