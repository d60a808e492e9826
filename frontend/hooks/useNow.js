import { MINUTE_MS } from '@estruendo/common/durations';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getLocalDate } from '../utils/dates';
import { useAdapters } from './useServices';

/** Returns the current time, renewed at the start of each minute and when the app resumes. */
export const useNow = () => {
  const { device } = useAdapters();
  const [now, setNow] = useState(device.getNow);

  useEffect(() => {
    const updateNow = () => setNow(device.getNow());
    const timeoutId = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [device, now]);

  return now;
};

/** Returns the phone's calendar date as `YYYY-MM-DD`. It changes at midnight. */
export const useToday = () => getLocalDate(useNow());
