import { useEffect } from 'react';
import { useAdapters } from './useServices';

/** Has the screen reader say `message` whenever it appears or changes. */
export const useAnnouncement = (message) => {
  const { device } = useAdapters();
  useEffect(() => {
    if (message) {
      device.announceText(message);
    }
  }, [device, message]);
};
