// The production entry point on each platform. Only native modules and the network are mocks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking, Platform } from 'react-native';
import { FULL_SCREENS, TABS } from '../../navigation/screens';
import { createStoredValue } from '../../services/storedValue';
import { createFakeBackend } from '../support/fakeBackend';
import { pressControl, settleApp, typeText } from '../support/renderApp';
import { TEST_NOW } from '../support/testRecords';
import { ID_TOKEN, installFakeNetwork } from './fakeNetwork';
import { findViolations } from './findViolations';
import { RESPONSES } from './responses';
import { EDITOR_VISITS, GUEST_VISITS, requestSignInCode } from './visits';

const SCREENS = [...TABS.flatMap((tab) => tab.screens), ...FULL_SCREENS];

const backend = createFakeBackend(RESPONSES);
let Root;

const openLink = async (path) => {
  Linking.getInitialURL.mockResolvedValue(`estruendo://${path}`);
  render(<Root />);
  await settleApp();
};

const isScreenFocused = (screenName) =>
  screen
    .UNSAFE_queryAllByType(SCREENS.find(({ name }) => name === screenName).component)
    .some(({ props }) => props.route.name === screenName && props.navigation.isFocused());

const checkVisit = async (screenName, path, expectedText, ...steps) => {
  await openLink(path);
  for (const step of steps) {
    expect(findViolations(screen.toJSON())).toEqual([]);
    await (typeof step === 'function' ? step() : pressControl(step));
  }

  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
  // The recovery screen would have replaced the navigator.
  expect(isScreenFocused(screenName)).toBe(true);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(findViolations(screen.toJSON())).toEqual([]);
};

beforeAll(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  installFakeNetwork(backend);
  await createStoredValue(AsyncStorage, 'preferences').write({ hasAiConsent: true });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [, getComponent] = registerComponent.mock.lastCall;
  Root = getComponent();
});

afterEach(() => {
  console.error.mockClear();
  console.warn.mockClear();
});

test('every registered screen has a visit', () => {
  const visitedNames = [...GUEST_VISITS, ...EDITOR_VISITS].map(([screenName]) => screenName);

  expect(new Set(visitedNames)).toEqual(new Set(SCREENS.map(({ name }) => name)));
});

test("the chosen theme has a role and a state that the platform's screen reader knows", async () => {
  const [role, state] =
    Platform.OS === 'ios' ? ['button', { selected: true }] : ['radio', { checked: true }];

  await openLink('settings');

  expect(screen.getByRole(role, { name: 'Sistema', ...state })).toBeOnTheScreen();
});

test("a tab label's line height stops growing with its font size", async () => {
  const expectedScale = Platform.OS === 'ios' ? 1 : 1.15;

  await openLink('');

  expect(screen.getByText('Diversión')).toHaveStyle({
    fontSize: 12 * expectedScale,
    lineHeight: 16 * expectedScale,
  });
});

describe('for a guest', () => {
  test.each(GUEST_VISITS)('%s, from estruendo://%s, shows %s', checkVisit);
});

describe('for an editor who signed in with an e-mailed code', () => {
  beforeAll(async () => {
    await openLink('sign-in');
    await requestSignInCode();
    await typeText('Código de 6 dígitos', '123456');
    screen.unmount();
  });

  test("the API receives Firebase's ID token", () => {
    const request = backend.requests.find(({ operation }) => operation === 'initializeProfile');

    expect(request.headers.Authorization).toBe(`Bearer ${ID_TOKEN}`);
  });

  test('the native scheduler receives the trivia reminder for 18:00', () => {
    const { scheduleNotificationAsync } = globalThis.expo.modules.ExpoNotificationScheduler;

    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      'trivia',
      expect.anything(),
      expect.objectContaining({ type: 'daily', hour: 18, minute: 0 }),
    );
  });

  test.each(EDITOR_VISITS)('%s, from estruendo://%s, shows %s', checkVisit);
});
