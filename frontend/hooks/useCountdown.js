import { SECOND_MS } from '@estruendo/common/durations';
import { useSyncExternalStore } from 'react';
import { useAdapters } from './useServices';

const TICK_MS = 200;

const subscribeToClock = (listener) => {
  const intervalId = setInterval(listener, TICK_MS);
  return () => clearInterval(intervalId);
};

/** Returns the seconds until `deadlineMs`. It reads the clock: timers stop in the background. */
export const useCountdown = (deadlineMs) => {
  const { device } = useAdapters();
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - device.getNow()) / SECOND_MS)),
  );
};
