import { removeBanners, showBanner } from './notificationBanner';

/**
 * Records what is `presented` and `scheduled`. The permission survives a reload: the prompt
 * grants it, and `?pushPermission=denied` (or `granted`, `undetermined`) sets it.
 */
export const createFakePushGateway = () => {
  const tapListeners = new Set();
  const presented = [];
  const scheduled = new Map();

  const getPermission = async () => localStorage.pushPermission;
  const setPermission = (permission) => localStorage.setItem('pushPermission', permission);
  setPermission(
    new URLSearchParams(window.location.search).get('pushPermission') ??
      localStorage.pushPermission ??
      'undetermined',
  );

  const presentMessage = (message) => {
    presented.push(message);
    showBanner(message, () => tapListeners.forEach((listener) => listener(message.data)));
  };

  const gateway = {
    presented,
    scheduled,
    setPermission,
    /** Presents the scheduled message `id` without waiting for its trigger. */
    presentScheduled: (id) => presentMessage(scheduled.get(id)),

    getPermission,
    register: async () => {
      if ((await getPermission()) === 'undetermined') {
        setPermission('granted');
      }
      return getPermission();
    },
    onReceive: (receiveNotifications) => {
      gateway.runBackgroundTask = receiveNotifications;
    },
    onTap: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    setChannels: async () => {},
    schedule: async (message) =>
      message.trigger ? scheduled.set(message.id, message) : presentMessage(message),
    listScheduled: async () => [...scheduled.values()],
    cancel: async (id) => scheduled.delete(id),
    enableBackgroundTask: async () => {},
    clear: async () => {
      presented.length = 0;
      scheduled.clear();
      removeBanners();
    },
    openSettings: async () => {
      const isAllowed = window.confirm('Ajustes del sistema: ¿permitir las notificaciones?');
      setPermission(isAllowed ? 'granted' : 'denied');
      // A phone resumes the app when its user leaves the settings.
      window.dispatchEvent(new Event('visibilitychange'));
    },
  };
  return gateway;
};
