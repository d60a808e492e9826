import { focusManager, onlineManager } from '@tanstack/react-query';

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps TanStack Query's focus and online state true to the phone. The app is online when the
 * backend answered the latest request; while it is not, `probeBackend` asks again.
 * Returns the function that stops it.
 */
export const watchConnectivity = ({ device, probeBackend }) => {
  const probeIfOffline = () => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      // The API client reports the outcome to onlineManager, so a failure needs no handling here.
      probeBackend().catch(() => {});
    }
  };

  const intervalId = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const unsubscribeFromForeground = device.subscribeToForeground((isForeground) => {
    focusManager.setFocused(isForeground);
    probeIfOffline();
  });
  const unsubscribeFromNetwork = device.subscribeToNetwork((isConnected) =>
    isConnected ? probeIfOffline() : onlineManager.setOnline(false),
  );

  return () => {
    clearInterval(intervalId);
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
  };
};
