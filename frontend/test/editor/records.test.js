import { screen } from '@testing-library/react-native';
import {
  fillQuestionForm,
  fillTextFields,
  getToastMessage,
  pickDateTime,
  renderConsoleWithPickers,
} from '../support/editorSteps';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { pressControl, typeText } from '../support/renderApp';
import { buildTestDashboard } from '../support/renderConsole';
import { buildPage, buildTestBand, buildTestVideo } from '../support/testRecords';

const VIDEO_URL = 'https://youtu.be/abcdefghijk?si=x&t=42';

const echoInput = (input) => input;

const pickTestBand = async () => {
  await pressControl('Añadir banda');
  await pressControl(/^Yunque Negro/, 'radio');
};

test('the band list shows a renamed band before it is fetched again', async () => {
  const app = await renderConsoleWithPickers('editor/band', { saveBand: buildTestBand });
  app.backend.responses.listBands = neverRespond;

  await pressControl('Editar Yunque Negro (Madrid)');
  await typeText('Nombre', 'Yunque Rojo');
  await pressControl('Guardar cambios');

  expect(screen.getByLabelText('Editar Yunque Rojo (Madrid)')).toBeOnTheScreen();
  expect(getToastMessage(app)).toBe('Banda guardada');
});

test('deleting a band on an upcoming lineup shows why it is refused', async () => {
  await renderConsoleWithPickers('editor/band', { deleteBand: refuseWith(409, 'bandInUse') });

  await pressControl('Eliminar Yunque Negro (Madrid)');
  await pressControl('Eliminar');

  expect(screen.getByText(/^Tiene eventos próximos/)).toBeOnTheScreen();
});

test('the video form recognises a pasted YouTube link', async () => {
  await renderConsoleWithPickers('editor/video/form');

  await typeText('Enlace de YouTube', VIDEO_URL);

  expect(screen.getByText('Enlace reconocido')).toBeOnTheScreen();
});

test('the video form leaves the channel and the date to the server', async () => {
  const app = await renderConsoleWithPickers('editor/video/form', { saveVideo: buildTestVideo() });
  await fillTextFields({ 'Enlace de YouTube': VIDEO_URL, Título: 'Escoria en directo' });
  await pickTestBand();

  await pressControl('Publicar vídeo');

  expect(app.backend.getInputs('saveVideo')).toMatchObject([
    {
      videoId: VIDEO_URL,
      title: 'Escoria en directo',
      bandId: 'yunque-negro',
      channel: '',
      publishedAt: null,
    },
  ]);
  expect(getToastMessage(app)).toBe('Vídeo publicado');
});

test('the question form saves an active question with its correct option', async () => {
  const app = await renderConsoleWithPickers('editor/triviaQuestion/form', {
    saveTriviaQuestion: echoInput,
  });
  await fillQuestionForm(['Cuatro', 'Seis', 'Siete', 'Doce'], 'B');

  await pressControl('Publicar pregunta');

  expect(app.backend.getInputs('saveTriviaQuestion')).toMatchObject([
    { options: ['Cuatro', 'Seis', 'Siete', 'Doce'], correctIndex: 1, active: true },
  ]);
  expect(getToastMessage(app)).toBe('Pregunta publicada');
});

test('a day without a quote leads to a form that fills that day', async () => {
  const { backend } = await renderConsoleWithPickers('editor', {
    getEditorDashboard: buildTestDashboard({ datesWithoutQuote: ['2027-01-11', '2027-01-14'] }),
    saveQuote: echoInput,
  });
  await pressControl(/^2 días sin frase/);
  await fillTextFields({ Frase: 'Nadie apaga este chisporroteo', Autoría: 'Zarpazo' });
  backend.responses.getEditorDashboard = buildTestDashboard({ datesWithoutQuote: ['2027-01-14'] });

  await pressControl('Publicar frase');

  expect(backend.getInputs('saveQuote')).toMatchObject([{ date: '2027-01-11' }]);
  expect(screen.getByText('1 día sin frase')).toBeOnTheScreen();
});

test('a release dated 2027-03-05 reads 5 March in Mexico City', async () => {
  const releases = [];
  await renderConsoleWithPickers('editor/releaseAlert', {
    listReleaseAlerts: () => buildPage(releases),
    saveReleaseAlert: (input) => {
      releases.push({ ...input, bandName: 'Yunque Negro' });
      return releases[0];
    },
  });
  await pressControl('Añadir un lanzamiento');
  await pickTestBand();
  await typeText('Título', 'Pólvora mojada');
  await pickDateTime('Fecha de salida', '2027-03-05');

  await pressControl('Publicar y avisar');

  expect(releases).toMatchObject([{ bandId: 'yunque-negro', releaseDate: '2027-03-05' }]);
  expect(screen.getByLabelText('Pólvora mojada, 5 mar 2027, Yunque Negro')).toBeOnTheScreen();
});
