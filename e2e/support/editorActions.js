// Steps through the editor console. Each takes the Playwright page of a signed-in editor.

// The stack uses the real clock, so an upcoming event needs a year that is always ahead.
const NEXT_YEAR = new Date().getFullYear() + 1;

const STATUS_ACTIONS = {
  postpone: { row: /^Aplazar,/, confirm: 'Sí, aplazar', toast: 'Evento aplazado' },
  cancel: { row: /^Cancelar evento,/, confirm: 'Sí, cancelar', toast: 'Evento cancelado' },
  restore: { row: /^Reactivar evento,/, confirm: 'Sí, reactivar', toast: 'Evento reactivado' },
};

/** A link opens an editor's screen only if the stored profile has the role when the app starts. */
const waitForStoredProfile = async ({ page }) => {
  await page.waitForFunction(() =>
    globalThis.estruendoServices.queryClient
      .getQueriesData({ queryKey: ['getProfile'] })
      .some(([, profile]) => profile),
  );
  await page.evaluate(() => globalThis.estruendoServices.offlineCache.flush());
};

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const pressButton = (page, name) => getButton(page, name).click();

const getTextField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** `textByLabel` maps the label of each text field to its new text. */
const fillTextFields = async (page, textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getTextField(page, label).fill(text);
  }
};

const openPicker = (page, labelPattern) => pressButton(page, new RegExp(`^${labelPattern}: `));

const selectOption = async (page, label, optionTitle) => {
  await openPicker(page, label);
  await page.getByRole('radio', { name: optionTitle, exact: true }).click();
};

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
const pickDateTime = async (page, labelPattern, value) => {
  await openPicker(page, labelPattern);
  await page.locator('input[type=date], input[type=time]').fill(value);
  await pressButton(page, 'Aceptar');
};

const addBand = async (page, bandName) => {
  await pressButton(page, 'Añadir banda');
  await page.getByRole('dialog').getByRole('searchbox').fill(bandName);
  await page.getByRole('checkbox', { name: `${bandName},` }).click();
  await pressButton(page, 'Listo');
};

/** `file` is a path or `{ name, mimeType, buffer }`. */
const chooseFile = async (page, buttonName, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
};

/** Fills the open event form, which is at `/editor/event/form`. `date` is `YYYY-MM-DD`. */
const fillEventForm = async (
  page,
  { name, bandNames = [], venue = 'Sala Caldera', country = 'España', city = 'Madrid', date, time },
) => {
  await fillTextFields(page, { Nombre: name, Sala: venue, Ciudad: city });
  for (const bandName of bandNames) {
    await addBand(page, bandName);
  }
  await selectOption(page, 'País', country);
  await pickDateTime(page, 'Fecha', date);
  if (time) {
    await pickDateTime(page, `Hora (local|de ${city})`, time);
  }
};

const publishEvent = async (page, fields) => {
  await fillEventForm(page, fields);
  await pressButton(page, 'Publicar evento');
  await page.getByText('Evento publicado').waitFor();
};

/** Opens an event's actions from the list at `/editor/event`. */
const openEventActions = async (page, eventName) => {
  await page.getByRole('searchbox').fill(eventName);
  await page.getByRole('button', { name: `${eventName}, ` }).click();
};

/** Applies `action`, a key of STATUS_ACTIONS, on the screen at `/editor/events/ID`. */
const changeEventStatus = async (page, action) => {
  const { row, confirm, toast } = STATUS_ACTIONS[action];
  await pressButton(page, row);
  await pressButton(page, confirm);
  await page.getByText(toast, { exact: true }).waitFor();
};

module.exports = {
  NEXT_YEAR,
  waitForStoredProfile,
  getButton,
  pressButton,
  getTextField,
  fillTextFields,
  selectOption,
  chooseFile,
  fillEventForm,
  publishEvent,
  openEventActions,
  changeEventStatus,
};
