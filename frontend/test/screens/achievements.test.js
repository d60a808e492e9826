import { screen } from '@testing-library/react-native';
import { neverRespond } from '../support/fakeBackend';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import {
  TEST_ACCOUNT_ID,
  buildPage,
  buildTestEvent,
  buildTestProfile,
} from '../support/testRecords';

const buildAchievement = (kind) => ({ id: kind, kind, earnedAt: '2027-01-08T18:00:00.000Z' });

const earnByFavourite = async (kinds) => {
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

const renderProfile = (fields) =>
  renderApp({
    path: 'profile',
    accountId: TEST_ACCOUNT_ID,
    responses: { getProfile: buildTestProfile(fields) },
  });

test("a write's new achievements are announced in order, once each", async () => {
  await earnByFavourite(['tenFavourites', 'battleVoter']);
  const findBanner = () => screen.queryByText(/^Nuevo logro/, { includeHiddenElements: true });
  expect(findBanner()).toHaveTextContent('Nuevo logro: Corazón de metal');

  await advanceTime(4000);
  expect(findBanner()).toHaveTextContent('Nuevo logro: Voz y voto');

  await advanceTime(4000);
  expect(findBanner()).toBeNull();
});

test('a new achievement reaches the stored profile without a getProfile response', async () => {
  const app = await earnByFavourite(['tenFavourites']);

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
