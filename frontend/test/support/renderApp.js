import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { startTestServices } from './testServices';

const SETTLE_ROUND_COUNT = 4;
const SETTLE_ROUND_MS = 100;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets debounces, requests, and the renders and requests that follow from them, finish. */
export const settleApp = async () => {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await advanceTime(SETTLE_ROUND_MS);
  }
};

/** Presses the control whose label matches `name`. */
export const pressControl = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
};

export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
};

const mountApp = async (testServices, path) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`estruendo://${path}`);
  render(<App services={testServices.services} />);
  await settleApp();
  return {
    ...testServices,
    setOnline: async (isOnline) => {
      act(() => testServices.setOnline(isOnline));
      await settleApp();
    },
    restart: async (nextPath = path) => {
      screen.unmount();
      return mountApp(await testServices.restart(), nextPath);
    },
  };
};

/** Renders the whole app at the link `path`. The other options are those of startTestServices. */
export const renderApp = async ({ path = '', ...options } = {}) =>
  mountApp(await startTestServices(options), path);

/** Restarts `app` without a connection, `elapsedMs` later and at the link `path` if given. */
export const restartOffline = (app, { elapsedMs = 0, path } = {}) => {
  app.backend.isReachable = false;
  jest.setSystemTime(Date.now() + elapsedMs);
  return app.restart(path);
};
