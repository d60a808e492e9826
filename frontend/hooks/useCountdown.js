import { SECOND_MS } from '@estruendo/common/durations';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from './useServices';

const TICK_MS = 200;

const countSeconds = (deadlineMs, now) => Math.max(0, Math.ceil((deadlineMs - now) / SECOND_MS));

/**
 * Returns the seconds until `deadlineMs`, and calls `onExpire` at 0. It reads the clock on each
 * tick and on resume, because timers stop while the app is in the background.
 */
export const useCountdown = (deadlineMs, onExpire) => {
  const { device } = useAdapters();
  const [secondCount, setSecondCount] = useState(() => countSeconds(deadlineMs, device.getNow()));

  useEffect(() => {
    const updateCount = () => setSecondCount(countSeconds(deadlineMs, device.getNow()));
    const intervalId = setInterval(updateCount, TICK_MS);
    const unsubscribe = focusManager.subscribe(updateCount);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [device, deadlineMs]);

  const handleExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (secondCount === 0) {
      handleExpiry();
    }
  }, [secondCount]);

  return secondCount;
};
