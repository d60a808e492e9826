/**
 * Records what is `presented` and `scheduled`. The system's prompt sets `permission` to
 * `promptResult`, and `coldStartData` is the `data` of the message whose tap started the app.
 */
export const createFakePushGateway = ({
  permission = 'granted',
  promptResult = 'granted',
  coldStartData,
} = {}) => {
  const tapListeners = new Set();
  const gateway = {
    permission,
    presented: [],
    scheduled: new Map(),
    isBackgroundTaskEnabled: false,
    getPermission: async () => gateway.permission,
    register: jest.fn(async () => {
      gateway.permission = promptResult;
      return promptResult;
    }),
    onReceive: jest.fn(),
    onTap: (listener) => {
      tapListeners.add(listener);
      if (coldStartData) {
        listener(coldStartData);
      }
      return () => tapListeners.delete(listener);
    },
    setChannels: async () => {},
    schedule: jest.fn(async (message) => {
      if (message.trigger) {
        gateway.scheduled.set(message.id, message);
      } else {
        gateway.presented.push(message);
      }
    }),
    listScheduled: async () => [...gateway.scheduled.values()],
    cancel: async (id) => gateway.scheduled.delete(id),
    enableBackgroundTask: async () => {
      gateway.isBackgroundTaskEnabled = true;
    },
    clear: async () => {
      gateway.presented = [];
      gateway.scheduled.clear();
      gateway.isBackgroundTaskEnabled = false;
    },
    openSettings: jest.fn(async () => {}),
    emitTap: ({ data }) => tapListeners.forEach((listener) => listener(data)),
  };
  return gateway;
};
