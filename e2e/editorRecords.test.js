const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');
const { createTestBand } = require('../backend/test/support/testRecords');
const { ARTWORK_DIRECTORY } = require('../dev/stack/paths');
const { guest } = require('./support/backend');
const {
  NEXT_YEAR,
  addBand,
  chooseFile,
  fillTextFields,
  getButton,
  getTextField,
  pickDateTime,
  pressButton,
  selectOption,
} = require('./support/editorActions');
const { openConsole } = require('./support/openConsole');
const { waitUntil } = require('./support/waitUntil');

const QUESTION_TEXTS = {
  'Opción A': 'Cuatro',
  'Opción B': 'Seis',
  'Opción C': 'Siete',
  'Opción D': 'Doce',
};

const submitForm = async (page, buttonName, expectedText) => {
  await pressButton(page, buttonName);
  await page.getByText(expectedText).waitFor();
};

const fillQuestionForm = async (page, textByLabel) => {
  await fillTextFields(page, { ...QUESTION_TEXTS, ...textByLabel });
  await page.getByRole('radio', { name: 'B', exact: true }).click();
};

test('the band form stores a band with its uploaded image', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/band/form');
  await fillTextFields(page, { Nombre: 'Sal Gema', Ciudad: 'Cuenca', 'Año de formación': '1998' });
  await selectOption(page, 'País', 'España');
  await page.getByRole('checkbox', { name: 'Doom metal' }).click();
  await chooseFile(page, 'Subir imagen', path.join(ARTWORK_DIRECTORY, 'flames-lime.webp'));
  await getButton(page, 'Quitar imagen').waitFor();

  await submitForm(page, 'Publicar banda', 'Banda publicada');

  const [band] = await guest.listAll('listBands', { searchText: 'Sal Gema' });
  assert.deepEqual([band.country, band.genres, band.formedYear], ['ES', ['doomMetal'], 1998]);
  assert.match(band.imageUrl, /^getImage\?id=/);
});

test('the band form refuses a file that is no image and keeps its input', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/band/form');
  await fillTextFields(page, { Nombre: 'Sin Rostro' });
  const file = { name: 'foto.png', mimeType: 'image/png', buffer: Buffer.from('not an image') };

  await chooseFile(page, 'Subir imagen', file);

  await page
    .getByRole('alert')
    .filter({ hasText: /imagen|foto/ })
    .waitFor();
  assert.equal(await getTextField(page, 'Nombre').inputValue(), 'Sin Rostro');
  assert.equal(await getButton(page, 'Quitar imagen').count(), 0);
});

test('a form scrolls to a picker whose error is off screen', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/band/form', { fontScale: 2 });
  await fillTextFields(page, { Nombre: 'Apátrida' });

  await pressButton(page, 'Publicar banda');

  await waitUntil(async () => (await getButton(page, 'País: Elegir').boundingBox()).y > 0);
});

test('the band list shows a renamed band', async (testContext) => {
  await createTestBand({ name: 'Bronce Viejo' });
  const { page } = await openConsole(testContext, '/editor/band');
  await page.getByRole('searchbox').fill('Bronce');

  await pressButton(page, 'Editar Bronce Viejo (Madrid)');
  await fillTextFields(page, { Nombre: 'Bronce Nuevo' });
  await submitForm(page, 'Guardar cambios', 'Banda guardada');

  await getButton(page, 'Editar Bronce Nuevo (Madrid)').waitFor();
});

test('deleting a band on an upcoming lineup shows why it is refused', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/band');
  await page.getByRole('searchbox').fill('Yunque');

  await pressButton(page, 'Eliminar Yunque Negro (Madrid)');
  await submitForm(page, 'Eliminar', 'Está en el cartel de un evento próximo');

  assert.equal((await guest.request('getBand', { id: 'yunque-negro' })).status, 200);
});

test('the video form stores the id of a pasted YouTube link', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/video/form');
  await fillTextFields(page, {
    'Enlace de YouTube': 'https://youtu.be/abcdefghijk?si=x&t=42',
    Título: 'Escoria en directo',
  });
  await addBand(page, 'Yunque Negro', 'radio');
  await page.getByText('Enlace reconocido').waitFor();

  await submitForm(page, 'Publicar vídeo', 'Vídeo publicado');

  const [video] = await guest.listAll('listVideos', { searchText: 'Escoria en directo' });
  assert.deepEqual([video.videoId, video.channel], ['abcdefghijk', 'Yunque Negro']);
});

test('the question form stores a question', async (testContext) => {
  const { page, editor } = await openConsole(testContext, '/editor/triviaQuestion/form');
  await fillQuestionForm(page, { Pregunta: '¿Cuántas clavijas lleva una guitarra?' });

  await submitForm(page, 'Publicar pregunta', 'Pregunta publicada');

  const [question] = await editor.listAll('listTriviaQuestions', { searchText: 'clavijas' });
  assert.deepEqual(
    [question.options, question.correctIndex, question.active],
    [['Cuatro', 'Seis', 'Siete', 'Doce'], 1, true],
  );
});

test('the question form focuses a repeated option and keeps its input', async (testContext) => {
  const { page, editor } = await openConsole(testContext, '/editor/triviaQuestion/form');
  await fillQuestionForm(page, { Pregunta: '¿Cuántos herrajes?', 'Opción D': 'SEIS' });

  await submitForm(page, 'Publicar pregunta', 'Hay valores repetidos');

  assert.equal(await page.locator('input:focus').inputValue(), 'SEIS');
  assert.deepEqual(await editor.listAll('listTriviaQuestions', { searchText: 'herrajes' }), []);
});

test('a day without a quote leads to a form that fills that day', async (testContext) => {
  const { page, editor } = await openConsole(testContext, '/editor');
  const { datesWithoutQuote } = await editor.call('getEditorDashboard');

  await pressButton(page, /^2 días sin frase/);
  await fillTextFields(page, { Frase: 'Nadie apaga este chisporroteo', Autoría: 'Zarpazo' });
  await submitForm(page, 'Publicar frase', '1 día sin frase');

  const [quote] = await editor.listAll('listQuotes', { searchText: 'chisporroteo' });
  assert.equal(quote.date, datesWithoutQuote[0]);
});

test('the quote form refuses a second quote for a date and keeps its input', async (testContext) => {
  const date = `${NEXT_YEAR}-06-06`;
  const { page, editor } = await openConsole(testContext, '/editor/quote/form');
  await editor.call('saveQuote', { id: 'first', text: 'Llegué antes', attribution: 'Ánima', date });
  await fillTextFields(page, { Frase: 'Rezagada', Autoría: 'Zarpazo' });
  await pickDateTime(page, 'Fecha', date);

  await submitForm(page, 'Publicar frase', 'Ese día ya tiene frase');

  assert.equal(await getTextField(page, 'Frase').inputValue(), 'Rezagada');
  assert.deepEqual(await editor.listAll('listQuotes', { searchText: 'Rezagada' }), []);
});

test('a release dated 2027-03-05 reads 5 March in Mexico City', async (testContext) => {
  const { page, editor } = await openConsole(testContext, '/editor/releaseAlert', {
    timeZone: 'America/Mexico_City',
  });
  await pressButton(page, 'Nuevo lanzamiento');
  await addBand(page, 'Las Furias', 'radio');
  await fillTextFields(page, { Título: 'Pólvora mojada' });
  await pickDateTime(page, 'Fecha de salida', '2027-03-05');

  await submitForm(page, 'Publicar y avisar', 'Lanzamiento publicado');

  await getButton(page, 'Pólvora mojada, 5 mar 2027, Las Furias').waitFor();
  const [release] = await editor.listAll('listReleaseAlerts', { searchText: 'Pólvora mojada' });
  assert.equal(release.releaseDate, '2027-03-05');
});
