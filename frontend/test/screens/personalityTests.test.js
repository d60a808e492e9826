import { PERSONALITY_TESTS } from '@estruendo/common/personalityTests';
import { screen } from '@testing-library/react-native';
import { ARTWORK } from '../../theme/artwork';
import { buildTestResultShare } from '../../utils/testResultShare';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { completePersonalityTest, completeSignIn, doubleTapControls } from '../support/gameSupport';
import { pressControl, renderApp, settleApp } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage } from '../support/testRecords';

const buildSavedResult = (resultKey) => ({
  id: resultKey,
  testType: 'style',
  answers: [1, 1, 1, 1, 1, 1, 1, 1],
  resultKey,
  createdAt: '2027-01-05T18:00:00.000Z',
});

const renderTest = async (responses, path = 'tests/style') => {
  const app = await renderApp({ path, accountId: TEST_ACCOUNT_ID, responses });
  // Outlasts the first question's DoubleTapGuard.
  await settleApp();
  return app;
};

test('each of the 16 results has its own artwork', () => {
  const artworkNames = Object.entries(PERSONALITY_TESTS).flatMap(([testType, { resultKeys }]) =>
    resultKeys.map((resultKey) => buildTestResultShare({ testType, resultKey }).card.image.artwork),
  );

  expect(new Set(artworkNames.filter((name) => name in ARTWORK)).size).toBe(16);
});

test('"Pregunta anterior" shows the previous question with its answer', async () => {
  await renderTest();
  await pressControl(/^Donde mejor se oye/, 'radio');

  await pressControl('Pregunta anterior');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Donde mejor se oye/);
});

test('a changed answer replaces the earlier one in the saved result', async () => {
  const { backend } = await renderTest({ saveTestResult: neverRespond });
  await pressControl(/^Donde mejor se oye/, 'radio');
  await pressControl('Pregunta anterior');
  await completePersonalityTest(1);

  await pressControl('Guardar');

  expect(screen.getByRole('heading', { name: 'Punk' })).toBeOnTheScreen();
  expect(backend.getInputs('saveTestResult')).toMatchObject([
    { testType: 'style', answers: [1, 1, 1, 1, 1, 1, 1, 1] },
  ]);
});

test('a double tap on an option answers one question', async () => {
  await renderTest();

  await doubleTapControls(/^En primera fila/, /^Alzo la llave/, 'radio');

  expect(screen.getByText('Pregunta 2 de 8')).toBeVisible();
});

test('a double tap on "Guardar" does not offer to delete the result', async () => {
  await renderTest({ saveTestResult: neverRespond });
  await completePersonalityTest(1);

  await doubleTapControls('Guardar', 'Eliminar');

  expect(screen.queryByText('¿Eliminar este resultado?')).toBeNull();
});

test('"Repetir" starts again without answers', async () => {
  await renderTest();
  await completePersonalityTest(1);

  await pressControl('Repetir');

  expect(screen.getByText('Pregunta 1 de 8')).toBeVisible();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a result saved offline is in Profile after a restart, though the list never loaded', async () => {
  const app = await renderTest({ listTestResults: neverRespond });
  await app.setOnline(false);
  await completePersonalityTest(1);
  await pressControl('Guardar');

  await app.restart('profile');

  expect(
    screen.getByRole('button', { name: 'Punk, ¿Cuál es tu estilo? · 8 ene 2027' }),
  ).toBeVisible();
});

test("a guest's result is saved after sign-in", async () => {
  const app = await renderApp({ path: 'tests/style', responses: { saveTestResult: neverRespond } });
  await completePersonalityTest(1);
  await pressControl('Guardar');

  await completeSignIn(app);

  expect(app.backend.getInputs('saveTestResult')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Eliminar' })).toBeOnTheScreen();
});

test('a refused result shows the reason and can be saved again', async () => {
  await renderTest({ saveTestResult: refuseWith(409, 'testResultLimitReached') });
  await completePersonalityTest(1);

  await pressControl('Guardar');

  expect(screen.getByText(/^No caben más resultados/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Guardar' })).toBeVisible();
});

test('Profile lists three results, and those of every page after "Ver todos"', async () => {
  const listTestResults = ({ cursor }) =>
    cursor
      ? buildPage([buildSavedResult('doomMetal')])
      : buildPage(['punk', 'grunge', 'heavyMetal'].map(buildSavedResult), 'second');
  await renderTest({ listTestResults }, 'profile');
  expect(screen.queryByText('Doom metal')).toBeNull();

  await pressControl('Ver todos: Tus tests');

  expect(screen.getByText('Doom metal')).toBeVisible();
});

test('a saved result opens from Profile', async () => {
  await renderTest({ listTestResults: buildPage([buildSavedResult('doomMetal')]) }, 'profile');

  await pressControl(/^Doom metal/);

  expect(screen.getByText(/^Tú no llegas tarde/)).toBeOnTheScreen();
});

test("closing a member's unsaved result asks first", async () => {
  await renderTest();
  await completePersonalityTest(1);

  await pressControl('Cerrar');

  expect(screen.getByText('Este resultado no quedará en tu perfil.')).toBeOnTheScreen();
});
