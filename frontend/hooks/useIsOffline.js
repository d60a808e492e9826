import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useIsOffline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
