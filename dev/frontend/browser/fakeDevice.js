import { device } from '@estruendo/frontend/adapters/device';

const subscribeToNetwork = (listener) => {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: controller.signal,
    });
  }
  listener(navigator.onLine);
  return () => controller.abort();
};

export const fakeDevice = {
  ...device,
  supportsNativeAnimation: false,
  announceText: () => {},
  clearCachedFiles: async () => {},
  playHaptic: () => {},
  setNativeTheme: () => {},
  subscribeToNetwork,
};
