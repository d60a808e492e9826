import { screen } from '@testing-library/react-native';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import {
  buildTestBattle,
  completeSignIn,
  doubleTapControls,
  resumeAppAt,
} from '../support/gameSupport';
import { pressControl, renderApp } from '../support/renderApp';
import { TEST_ACCOUNT_ID } from '../support/testRecords';

const TOTALS_BEFORE_VOTE = 'Yunque Negro: 67 %. Lobo de Mar: 33 %. 3 votos de la comunidad';

const renderBattle = ({ responses, ...options } = {}) =>
  renderApp({
    path: 'battle',
    accountId: TEST_ACCOUNT_ID,
    responses: {
      getBattle: buildTestBattle(),
      voteBattle: { voteCountA: 9, voteCountB: 1, newAchievements: [] },
      ...responses,
    },
    ...options,
  });

const voteForBandA = () => pressControl('Votar por Yunque Negro');

test('a vote shows its result before the server answers', async () => {
  await renderBattle({ responses: { voteBattle: neverRespond } });

  await pressControl('Votar por Lobo de Mar');

  expect(
    screen.getByLabelText('Yunque Negro: 50 %. Lobo de Mar: 50 %. 4 votos de la comunidad'),
  ).toBeOnTheScreen();
});

test("the server's totals replace the estimate", async () => {
  await renderBattle();

  await voteForBandA();

  expect(screen.getByText('90 %')).toBeOnTheScreen();
});

test("a guest's vote shows the percentages and is neither counted nor sent", async () => {
  const { backend } = await renderBattle({ accountId: null });

  await voteForBandA();

  expect(screen.getByLabelText(TOTALS_BEFORE_VOTE)).toBeOnTheScreen();
  expect(screen.getByText('Tu voto no cuenta hasta que inicies sesión.')).toBeVisible();
  expect(backend.getInputs('voteBattle')).toEqual([]);
});

test("a guest's vote counts after sign-in, on the same pair", async () => {
  const app = await renderBattle({ accountId: null });
  await voteForBandA();
  await pressControl('Iniciar sesión');

  await completeSignIn(app);

  expect(app.backend.getInputs('voteBattle')).toMatchObject([{ winnerId: 'yunque-negro' }]);
  expect(screen.getByText('90 %')).toBeOnTheScreen();
});

test('a vote that the server refuses as repeated leaves the totals', async () => {
  await renderBattle({ responses: { voteBattle: refuseWith(409, 'alreadyVotedToday') } });

  await voteForBandA();

  expect(screen.getAllByText('Ya has votado hoy')[0]).toBeVisible();
  expect(screen.getByLabelText(TOTALS_BEFORE_VOTE)).toBeOnTheScreen();
});

test('a double tap on a band is not refused as a repeated vote', async () => {
  await renderBattle();

  await doubleTapControls('Votar por Yunque Negro', 'Votar por Yunque Negro');

  expect(screen.queryByText('Ya has votado hoy')).toBeNull();
});

test('a pair with hasVotedToday opens on its result', async () => {
  await renderBattle({ responses: { getBattle: buildTestBattle({ hasVotedToday: true }) } });

  expect(screen.getByText('Ya has votado hoy')).toBeVisible();
});

test('in Mexico City a repeated vote is refused at 18:01 and counts at 00:00', async () => {
  const app = await renderBattle();
  await voteForBandA();

  await resumeAppAt(app, '2027-01-09T00:01:00Z');
  await voteForBandA();
  expect(screen.getByText('Ya has votado hoy')).toBeOnTheScreen();
  expect(app.backend.getInputs('voteBattle')).toHaveLength(1);

  await resumeAppAt(app, '2027-01-09T06:00:00Z');
  await voteForBandA();
  expect(new Set(app.backend.getInputs('voteBattle').map(({ id }) => id)).size).toBe(2);
});

test('neither a resume nor a reconnection draws another pair', async () => {
  const app = await renderBattle();

  await app.setOnline(false);
  await resumeAppAt(app, '2027-01-08T20:00:00Z');
  await app.setOnline(true);

  expect(app.backend.getInputs('getBattle')).toHaveLength(1);
});

test('the first battle has the requested band, and the next excludes its pair', async () => {
  const { backend } = await renderBattle({ path: 'battle/yunque-negro' });
  await voteForBandA();

  await pressControl('Siguiente batalla');

  expect(backend.getInputs('getBattle')).toEqual([
    { bandId: 'yunque-negro' },
    { excludedPairIds: 'lobo-de-mar:yunque-negro' },
  ]);
});

test('a pair with a queued vote is excluded after a restart, and takes no second vote', async () => {
  const app = await renderBattle({ responses: { voteBattle: neverRespond } });
  await voteForBandA();

  await app.restart();

  expect(app.backend.getInputs('getBattle')[1]).toEqual({
    excludedPairIds: 'lobo-de-mar:yunque-negro',
  });
  expect(screen.getByText('Ya has votado hoy')).toBeVisible();
});

test.each([
  [{ bandB: null }, 'Aún no hay rival para Yunque Negro'],
  [{ bandA: null, bandB: null }, 'Todavía no hay batallas'],
])('a battle with %j shows "%s"', async (fields, expectedText) => {
  await renderBattle({ responses: { getBattle: buildTestBattle(fields) } });

  expect(screen.getByText(expectedText)).toBeVisible();
});
