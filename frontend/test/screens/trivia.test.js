import { DAY_MS } from '@estruendo/common/durations';
import { act, screen } from '@testing-library/react-native';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import {
  answerEveryQuestion,
  buildTestQuestions,
  completeSignIn,
  doubleTapControls,
  playToLastAnswer,
  resumeAppAt,
} from '../support/gameSupport';
import { advanceTime, pressControl, renderApp, settleApp } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildTestProfile } from '../support/testRecords';
import { setPreferences } from '../../store/preferencesSlice';

const dailySet = { date: '2027-01-08', questions: buildTestQuestions() };
const savedRound = {
  bestTriviaScore: 10,
  triviaStreak: 3,
  lastTriviaDate: '2027-01-08',
  newAchievements: [],
};
const streakProfile = buildTestProfile({
  bestTriviaScore: 9,
  triviaStreak: 4,
  lastTriviaDate: '2027-01-07',
});

const renderTrivia = ({ responses, ...options } = {}) =>
  renderApp({
    path: 'trivia/daily',
    accountId: TEST_ACCOUNT_ID,
    responses: { getTriviaQuestions: dailySet, submitTriviaRound: savedRound, ...responses },
    ...options,
  });

const startRound = async (options) => {
  const app = await renderTrivia(options);
  await pressControl('Empezar');
  return app;
};

test('a wrong answer gets a haptic, an announcement, the solution and the explanation', async () => {
  const { adapters } = await startRound();

  await pressControl('Madrid');

  expect(screen.getByRole('button', { name: 'Zaragoza, respuesta correcta' })).toBeDisabled();
  expect(screen.getByText('Nacieron junto al Ebro.')).toBeVisible();
  expect(adapters.device.playHaptic).toHaveBeenCalledTimes(1);
  expect(adapters.device.announceText).toHaveBeenLastCalledWith(
    'No es esa. Solución: Zaragoza. Nacieron junto al Ebro.',
  );
});

test.each([
  [false, 20],
  [true, 60],
])(
  'with isTriviaTimerExtended %s, a question expires after %i s',
  async (isTriviaTimerExtended, secondCount) => {
    const { services } = await renderTrivia();
    act(() => services.store.dispatch(setPreferences({ isTriviaTimerExtended })));
    await pressControl('Empezar');

    await advanceTime((secondCount - 1) * 1000);
    expect(screen.getByLabelText('Queda 1 segundo')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText('Se acabó el tiempo')).toBeVisible();
  },
);

test('the timer counts the time spent in the background', async () => {
  const app = await startRound();

  await resumeAppAt(app, Date.now() + 15_000);

  expect(screen.getByLabelText('Quedan 5 segundos')).toBeOnTheScreen();
});

test('a round keeps its questions when another set is fetched after midnight', async () => {
  const app = await startRound();
  app.backend.responses.getTriviaQuestions = { questions: buildTestQuestions('Otra') };

  await resumeAppAt(app, Date.now() + DAY_MS);
  await pressControl('Siguiente');

  expect(app.backend.getInputs('getTriviaQuestions').length).toBeGreaterThan(1);
  expect(screen.getByText('Enunciado 2')).toBeOnTheScreen();
});

test('leaving a round asks first and saves nothing', async () => {
  const { backend } = await startRound();

  await pressControl('Cerrar');
  await pressControl('Abandonar');
  await settleApp();

  expect(screen.queryByText('Enunciado 1')).toBeNull();
  expect(backend.getInputs('submitTriviaRound')).toEqual([]);
});

test('the next random round has new questions, also after the connection is lost', async () => {
  const prefixes = ['Primera', 'Segunda'];
  const getTriviaQuestions = () => ({ questions: buildTestQuestions(prefixes.shift()) });
  const app = await startRound({ path: 'trivia/random', responses: { getTriviaQuestions } });
  expect(screen.getByText('Primera 1')).toBeOnTheScreen();
  await app.setOnline(false);
  await answerEveryQuestion();

  await pressControl('Jugar otra ronda');
  await pressControl('Empezar');

  expect(screen.getByText('Segunda 1')).toBeOnTheScreen();
});

test('a random set that was started offline is not offered again after a restart', async () => {
  const app = await renderTrivia({ path: 'trivia/random' });
  await app.setOnline(false);
  await pressControl('Empezar');

  await app.restart();

  expect(screen.getByRole('heading', { name: 'Sin conexión' })).toBeVisible();
});

test('offline, a random round offers the daily set that the hub fetched', async () => {
  const app = await renderTrivia({ path: 'fun' });
  await app.setOnline(false);

  await pressControl('Trivia rock');
  await pressControl('Jugar la trivia de hoy');

  expect(screen.getByText('Trivia del 8 de enero')).toBeVisible();
});

test('fewer than 10 active questions show "La trivia llegará pronto"', async () => {
  await renderTrivia({ responses: { getTriviaQuestions: { questions: [] } } });

  expect(screen.getByText('La trivia llegará pronto')).toBeVisible();
});

test('a round that ends offline at 23:58 in Bogotá is sent the next day with that time and zone', async () => {
  jest.setSystemTime(new Date('2027-02-11T04:58:00Z'));
  const app = await startRound();
  app.adapters.device.getTimeZone.mockReturnValue('America/Bogota');
  await app.setOnline(false);
  await answerEveryQuestion();
  expect(screen.getByText(/Tu ronda se enviará/)).toBeVisible();
  jest.setSystemTime(new Date('2027-02-11T15:00:00Z'));
  app.backend.isReachable = true;

  await app.restart('fun');

  const requests = app.backend.requests.filter(
    ({ operation }) => operation === 'submitTriviaRound',
  );
  expect(requests).toHaveLength(1);
  expect(requests[0].input.finishedAt).toMatch(/^2027-02-11T04:58/);
  expect(requests[0].headers['X-Time-Zone']).toBe('America/Bogota');
});

test('a double tap on "Ver resultado" stays on the summary', async () => {
  await startRound();
  await playToLastAnswer();

  await doubleTapControls('Ver resultado', 'Jugar otra ronda');

  expect(screen.getByRole('heading', { name: '10/10' })).toBeOnTheScreen();
});

test('the summary says so when the server refuses the round', async () => {
  await startRound({ responses: { submitTriviaRound: refuseWith(400, 'invalidInput') } });

  await answerEveryQuestion();

  expect(screen.getByText('Esta ronda no se pudo guardar.')).toBeVisible();
});

test("a guest's round is sent only after sign-in", async () => {
  const app = await startRound({ accountId: null });
  await answerEveryQuestion();
  await pressControl('Iniciar sesión');
  expect(app.backend.getInputs('submitTriviaRound')).toEqual([]);

  await completeSignIn(app);

  expect(app.backend.getInputs('submitTriviaRound')).toMatchObject([
    { answers: Array(10).fill(1) },
  ]);
  expect(screen.getByText(/Llevas 3 días de racha/)).toBeOnTheScreen();
});

test('"Compartir logro" shares the score', async () => {
  const { adapters } = await startRound({ accountId: null });
  await answerEveryQuestion();

  await pressControl('Compartir logro');
  await advanceTime(3000);

  expect(adapters.sharing.shareView.mock.calls.map(([, message]) => message)).toEqual([
    'Trivia del 8 de enero en Estruendo: 10/10. ¿Te atreves?',
  ]);
});

test("a tap on the reminder opens the new daily set over yesterday's summary", async () => {
  const app = await startRound();
  await answerEveryQuestion();
  app.backend.responses.getTriviaQuestions = { ...dailySet, date: '2027-01-09' };
  await resumeAppAt(app, Date.now() + DAY_MS);

  const route = { name: 'Trivia', params: { mode: 'daily' } };
  act(() => app.adapters.pushGateway.emitTap({ data: { route } }));
  await settleApp();

  expect(screen.getByText('Trivia del 9 de enero')).toBeVisible();
});

test('the hub counts a queued round in the best score and the streak', async () => {
  const app = await startRound({
    responses: { getProfile: streakProfile, submitTriviaRound: neverRespond },
  });
  await answerEveryQuestion();

  await app.restart('fun');

  expect(screen.getByLabelText('Mejor trivia: 10/10')).toBeVisible();
  expect(screen.getByLabelText('Racha: 5 días')).toBeVisible();
});

test('offline, the hub ends the streak after a date without a round', async () => {
  const app = await renderTrivia({ path: 'fun', responses: { getProfile: streakProfile } });
  expect(screen.getByLabelText('Racha: 4 días')).toBeVisible();
  await app.setOnline(false);

  await resumeAppAt(app, '2027-01-09T06:00:00Z');

  expect(screen.getByLabelText('Racha: 0 días')).toBeVisible();
});

describe('after the daily round', () => {
  let app;
  beforeEach(async () => {
    app = await startRound();
    await answerEveryQuestion();
  });

  test('its intro says that it has been played', async () => {
    await app.restart();

    expect(screen.getByText(/^Ya la has jugado/)).toBeOnTheScreen();
  });

  test("the next date's intro offers a new round", async () => {
    jest.setSystemTime(Date.now() + DAY_MS);
    app.backend.responses.getTriviaQuestions = { ...dailySet, date: '2027-01-09' };

    await app.restart();

    expect(screen.getByRole('button', { name: 'Empezar' })).toBeOnTheScreen();
  });
});
