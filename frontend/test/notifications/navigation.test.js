import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMessages } from '../../utils/notificationMessages';
import { planReminders } from '../../utils/reminders';
import {
  buildTestNotification,
  buildTestNotifications,
  buildTestReleaseNotification,
} from '../support/fakeInbox';
import { pressControl, settleApp } from '../support/renderApp';
import { renderMemberApp } from '../support/testNotifications';
import { TEST_NOW, buildTestBand, buildTestEvent, buildTestProfile } from '../support/testRecords';

const responses = {
  getEvent: buildTestEvent(),
  getBand: { ...buildTestBand(), events: [], videos: [], news: [], releases: [] },
  getTriviaQuestions: { questions: [] },
};

// A text that only the named screen shows with `responses`.
const SCREEN_TEXTS = {
  event: 'Cartel',
  band: 'Añadir a batalla',
  agenda: 'Todavía no hay fechas',
  inbox: 'Silencio, por ahora',
  trivia: 'La trivia llegará pronto',
  news: 'Todavía no hay noticias',
};

const buildMessage = (fields) => buildMessages([buildTestNotification(fields)])[0];

const [triviaReminder, eventReminder] = planReminders({
  profile: buildTestProfile(),
  events: [buildTestEvent()],
  now: TEST_NOW,
});

const tapMessage = async ({ pushGateway }, message) => {
  act(() => pushGateway.emitTap(message));
  await settleApp();
};

describe.each([
  ['a new event', 'event', buildMessage()],
  ['a deleted event', 'inbox', buildMessage({ kind: 'eventCancelled', isEventDeleted: true })],
  ['a tour', 'band', buildMessage({ kind: 'newEvents', eventCount: 2, bandId: 'yunque-negro' })],
  ['dates of several bands', 'agenda', buildMessage({ kind: 'newEvents', eventCount: 2 })],
  ['a release', 'band', buildMessages([buildTestReleaseNotification()])[0]],
  ['a summary', 'inbox', buildMessages(buildTestNotifications(4))[0]],
  ['the trivia reminder', 'trivia', triviaReminder],
  ['an event reminder', 'event', eventReminder],
])('a tap on %s', (_, screenName, message) => {
  test(`opens the ${screenName} screen over another screen`, async () => {
    await tapMessage(await renderMemberApp({ path: 'settings', responses }), message);

    expect(screen.getByText(SCREEN_TEXTS[screenName])).toBeVisible();
  });

  test(`opens the ${screenName} screen from a cold start`, async () => {
    await renderMemberApp({ responses, push: { coldStartData: message.data } });

    expect(screen.getByText(SCREEN_TEXTS[screenName])).toBeVisible();
  });
});

test('a tap marks its notification read', async () => {
  const app = await renderMemberApp({ responses });

  await tapMessage(app, buildMessage());

  expect(app.backend.getInputs('markNotificationsRead')).toEqual([{ ids: ['notification-1'] }]);
});

test('a cold-start tap that the system reports twice opens one screen above the tabs', async () => {
  const message = buildMessage();
  const app = await renderMemberApp({ responses, push: { coldStartData: message.data } });
  await tapMessage(app, message);

  await pressControl('Volver');

  expect(screen.getByText(SCREEN_TEXTS.news)).toBeVisible();
});

describe.each([
  ['events/gira-hierro', 'event'],
  ['bands/yunque-negro', 'band'],
  ['trivia/daily', 'trivia'],
  ['agenda', 'agenda'],
  ['inbox', 'inbox'],
  ['unknown/path', 'news'],
])('the link estruendo://%s', (path, screenName) => {
  test(`shows the ${screenName} screen from a cold start`, async () => {
    await renderMemberApp({ path, responses });

    expect(screen.getByText(SCREEN_TEXTS[screenName])).toBeVisible();
  });

  test(`shows the ${screenName} screen in the running app`, async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    await renderMemberApp({ responses });
    const [, handleUrl] = addEventListener.mock.lastCall;

    act(() => handleUrl({ url: `estruendo://${path}` }));
    await settleApp();

    expect(screen.getByText(SCREEN_TEXTS[screenName])).toBeVisible();
  });
});

test('a link with a malformed escape does not crash the app', async () => {
  await renderMemberApp({ path: 'events/%E0%A4%A', responses });

  expect(screen.queryByText('Se nos fue la luz')).toBeNull();
  expect(screen.getAllByRole('button')).not.toHaveLength(0);
});
