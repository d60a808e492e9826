const assert = require('node:assert/strict');
const { test } = require('node:test');
const { openApp } = require('./support/openApp');

const TAB_NAMES = ['Noticias', 'Agenda', 'Diversión', 'Vídeos', 'Perfil'];

test('a guest opens each of the five tabs', async (testContext) => {
  const { page, consoleErrors } = await openApp(testContext);

  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
    await page.getByRole('tab', { name, selected: true }).waitFor();
  }

  assert.deepEqual(consoleErrors, []);
});
