const assert = require('node:assert/strict');
const { test } = require('node:test');
const { DateTime } = require('luxon');
const { chooseFile, getButton, pressButton } = require('./support/editorActions');
const { buildEventCsv, buildFile } = require('./support/importFiles');
const { openConsole } = require('./support/openConsole');

// The characters of these files that Windows-1252 has and Latin-1 lacks.
const WINDOWS_1252_BYTES = { '€': '\x80', '’': '\x92', '–': '\x96' };

const encodeWindows1252 = (text) =>
  Buffer.from(
    text.replace(/[€’–]/g, (character) => WINDOWS_1252_BYTES[character]),
    'latin1',
  );

test('an editor imports a Windows-1252 file and sees its events in Agenda', async (testContext) => {
  const name = 'Rock’n’Sal – Otoño';
  const start = DateTime.now().setZone('Europe/Madrid').toFormat("dd/MM/yyyy '21:00'");
  const csv = buildEventCsv([{ name, start }, { name: 'Segunda parada' }]);
  const { page, editor } = await openConsole(testContext, '/agenda');
  await page.getByText('Gira Hierro y Ceniza').first().waitFor();
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await pressButton(page, /^Consola de edición/);
  await pressButton(page, /^Importar una hoja de cálculo/);
  await pressButton(page, 'Eventos');

  await chooseFile(page, 'Elegir archivo', buildFile(encodeWindows1252(csv)));
  await page.getByText('Ignoramos 1 columna: Promotor').waitFor();
  assert.deepEqual(await editor.listAll('listEditorEvents', { searchText: 'Sal Otoño' }), []);
  await pressButton(page, 'Importar 2 eventos');
  await page.getByText('2 eventos importados').waitFor();
  await pressButton(page, 'Ver la Agenda');

  await page.getByRole('tab', { name: 'Agenda', selected: true }).waitFor();
  await getButton(page, new RegExp(`^${name}, .*21:00.*Logroño`)).waitFor();
});

test('an import whose response is lost can run again and adds nothing', async (testContext) => {
  const { page, editor, routeOperation } = await openConsole(testContext, '/editor/import/event');
  await chooseFile(
    page,
    'Elegir archivo',
    buildFile(buildEventCsv([{ name: 'Señal intermitente' }])),
  );
  await getButton(page, 'Importar 1 evento').waitFor();
  const restoreOperation = routeOperation('importRecords', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Importar 1 evento');
  await page.getByText('Repetirla es seguro').waitFor();
  restoreOperation();

  await pressButton(page, 'Importar de nuevo');

  await page.getByText('1 fila ya existía').waitFor();
  const events = await editor.listAll('listEditorEvents', { searchText: 'Señal intermitente' });
  assert.equal(events.length, 1);
});
