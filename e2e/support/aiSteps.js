// Steps of the AI and setlist screens, for both their tests and their scenes.
const { randomUUID } = require('node:crypto');
const { SONG_TITLES } = require('../../dev/backend/fakeAiTexts');
const { chainSteps, fillSearchField, pressControl } = require('./sceneSteps');

const fillField =
  (name, text) =>
  ({ page }) =>
    page.getByRole('textbox', { name }).fill(text);

const acceptConsent = pressControl('Aceptar y continuar');

const sendQuestion = (text) =>
  chainSteps(fillField('Pregunta sobre música', text), pressControl('Enviar pregunta'));

const chooseSetlistBand = chainSteps(
  pressControl(/^Banda:/),
  fillSearchField('yunque'),
  pressControl(/^Yunque Negro/, 'radio'),
);

const storeQuestion = (account, text) =>
  account.call('generateAiResponse', { id: randomUUID(), kind: 'chat', text });

const storeSetlist = (account, { songCount = 7, ...fields } = {}) =>
  account.call('saveSetlist', {
    id: randomUUID(),
    bandId: 'yunque-negro',
    title: 'Noche perfecta',
    mood: 'classic',
    songs: SONG_TITLES.slice(0, songCount),
    ...fields,
  });

module.exports = {
  fillField,
  acceptConsent,
  sendQuestion,
  chooseSetlistBand,
  storeQuestion,
  storeSetlist,
};
