import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { neverRespond } from '../support/fakeBackend';
import { playToLastAnswer, buildTestQuestions } from '../support/gameSupport';
import { advanceTime, pressControl, renderApp, settleApp } from '../support/renderApp';
import {
  TEST_ACCOUNT_ID,
  buildPage,
  buildTestEvent,
  buildTestProfile,
} from '../support/testRecords';
import { startTestServices } from '../support/testServices';

const buildAchievement = (kind) => ({ id: kind, kind, earnedAt: '2027-01-08T18:00:00.000Z' });

const findAnnouncement = () => screen.queryByText(/^Nuevo logro/, { includeHiddenElements: true });

const earnAchievements = async (kinds) => {
  const app = await renderApp({
    path: 'agenda',
    accountId: TEST_ACCOUNT_ID,
    responses: {
      listEvents: buildPage([buildTestEvent()]),
      toggleFavourite: { newAchievements: kinds.map(buildAchievement) },
    },
  });
  app.backend.responses.getProfile = neverRespond;
  await pressControl(/^Añadir .* a favoritos/);
  return app;
};

const earnTriviaAchievement = async () => {
  await renderApp({
    path: 'trivia/random',
    accountId: TEST_ACCOUNT_ID,
    responses: {
      getTriviaQuestions: { questions: buildTestQuestions() },
      submitTriviaRound: { newAchievements: [buildAchievement('triviaPerfect')] },
    },
  });
  await pressControl('Empezar');
  await playToLastAnswer();
};

const renderProfile = (fields) =>
  renderApp({
    path: 'profile',
    accountId: TEST_ACCOUNT_ID,
    responses: { getProfile: buildTestProfile(fields) },
  });

test("a write's new achievements are announced in order, once each", async () => {
  await earnAchievements(['tenFavourites', 'battleVoter']);
  expect(findAnnouncement()).toHaveTextContent('Nuevo logro: Corazón de metal');

  await advanceTime(4000);
  expect(findAnnouncement()).toHaveTextContent('Nuevo logro: Voz y voto');

  await advanceTime(4000);
  expect(findAnnouncement()).toBeNull();
});

test('an achievement of an unknown kind is not announced', async () => {
  await earnAchievements(['unknownKind']);

  expect(findAnnouncement()).toBeNull();
});

test('an achievement earned before the first render is announced', async () => {
  const { services } = await startTestServices({
    accountId: TEST_ACCOUNT_ID,
    responses: { voteBattle: { newAchievements: [buildAchievement('battleVoter')] } },
  });
  services.writeQueue.enqueue({ operation: 'voteBattle', input: { id: 'vote' } });
  await settleApp();

  render(<App services={services} />);
  await settleApp();

  expect(findAnnouncement()).toHaveTextContent('Nuevo logro: Voz y voto');
});

test("sign-out discards the account's announcements", async () => {
  const { services } = await earnAchievements(['tenFavourites']);

  await act(() => services.session.signOut());

  expect(findAnnouncement()).toBeNull();
});

test("the trivia summary shows the round's achievement once", async () => {
  await earnTriviaAchievement();

  await pressControl('Ver resultado');

  expect(screen.getAllByText(/^Nuevo logro/, { includeHiddenElements: true })).toHaveLength(1);
});

test('an achievement seen on the trivia summary gets no banner afterwards', async () => {
  await earnTriviaAchievement();
  await pressControl('Ver resultado');

  await pressControl('Jugar otra ronda');

  expect(findAnnouncement()).toBeNull();
});

test('a round closed before its summary announces its achievement in a banner', async () => {
  await earnTriviaAchievement();

  await pressControl('Cerrar');
  await advanceTime(1000);

  expect(findAnnouncement()).toHaveTextContent('Nuevo logro: Oído absoluto');
});

test('a new achievement reaches the stored profile without a getProfile response', async () => {
  const app = await earnAchievements(['tenFavourites']);

  await app.restart('profile');

  expect(screen.getByRole('radio', { name: 'Corazón de metal. Conseguido' })).toBeVisible();
});

test('a locked achievement shows its requirement and progress, and cannot be shared', async () => {
  await renderProfile({ triviaStreak: 3, lastTriviaDate: '2027-01-08' });

  await pressControl('De gira. Por conseguir', 'radio');

  expect(screen.getByText('Termina una trivia cinco días seguidos')).toBeVisible();
  expect(screen.getByText('Por conseguir · 3 de 5')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Compartir logro' })).toBeNull();
});

test('a locked achievement opens the screen on which it is earned', async () => {
  await renderProfile();
  await pressControl(/^Corazón de metal/, 'radio');

  await pressControl('Conseguir Corazón de metal');

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Agenda');
});

test('an earned achievement is shared from Profile', async () => {
  const { adapters } = await renderProfile({ achievements: [buildAchievement('firstSetlist')] });

  await pressControl('Compartir logro');
  await advanceTime(3000);

  expect(adapters.sharing.shareView.mock.calls[0][1]).toBe(
    'Logro desbloqueado en Estruendo: Al mando del show. Creé mi primer setlist.',
  );
});
