import { screen } from '@testing-library/react-native';
import {
  getToastMessage,
  openPicker,
  pickCountry,
  pickDateTime,
  refuseField,
  renderConsoleWithPickers,
} from '../support/editorSteps';
import { refuseWith } from '../support/fakeBackend';
import { pressControl, typeText } from '../support/renderApp';
import { buildPage, buildTestBand, buildTestEvent } from '../support/testRecords';

const event = buildTestEvent();

const renderEventActions = (fields, responses) =>
  renderConsoleWithPickers(`editor/events/${event.id}`, {
    getEditorRecord: buildTestEvent(fields),
    saveEvent: event,
    ...responses,
  });

const renderEventList = (responses) =>
  renderConsoleWithPickers('editor/event', {
    listEvents: buildPage([event]),
    getEditorRecord: event,
    ...responses,
  });

test.each([
  ['Aplazar', 'scheduled', 'postponed', 'Evento aplazado'],
  ['Cancelar evento', 'scheduled', 'cancelled', 'Evento cancelado'],
  ['Mantener la fecha', 'postponed', 'scheduled', 'El evento mantiene su fecha'],
  ['Aplazar', 'cancelled', 'postponed', 'Evento aplazado'],
  ['Reactivar evento', 'cancelled', 'scheduled', 'Evento reactivado'],
])('"%s" makes a %s event %s', async (actionTitle, status, expectedStatus, expectedMessage) => {
  const app = await renderEventActions({ status, announcedStatus: status });

  await pressControl(new RegExp(`^${actionTitle}`));
  await pressControl(/^Sí, /);

  expect(app.backend.getInputs('saveEvent')).toMatchObject([
    { id: event.id, updatedAt: event.updatedAt, status: expectedStatus },
  ]);
  expect(getToastMessage(app)).toBe(expectedMessage);
});

test('a status change that is repeated after an edit conflict keeps the newer version', async () => {
  const newerFields = { venue: 'Nave Sur', updatedAt: '2027-01-08T17:59:00.000Z' };
  const { backend } = await renderEventActions({}, { saveEvent: refuseWith(409, 'editConflict') });
  backend.responses.getEditorRecord = buildTestEvent(newerFields);

  await pressControl(/^Cancelar evento/);
  await pressControl('Sí, cancelar');
  await pressControl('Sí, cancelar');

  expect(backend.getInputs('saveEvent')[1]).toMatchObject({ status: 'cancelled', ...newerFields });
});

test('rescheduling a postponed festival schedules it and keeps its length', async () => {
  const app = await renderEventActions({
    kind: 'festival',
    status: 'past',
    announcedStatus: 'postponed',
    startsAt: '2026-02-06T17:00:00.000Z',
    endsAt: '2026-02-08T22:00:00.000Z',
    endOffsetMinutes: 60,
  });

  await pressControl(/^Poner nueva fecha/);
  await pickDateTime('Fecha', '2027-02-10');
  await pressControl('Guardar cambios');

  expect(app.backend.getInputs('saveEvent')).toMatchObject([
    { status: 'scheduled', startsAt: '2027-02-10T18:00', endsAt: '2027-02-12T23:00' },
  ]);
  expect(getToastMessage(app)).toBe('Nueva fecha publicada');
});

test('a new date in the past gets a warning and no promise of a notification', async () => {
  await renderEventActions();
  await pressControl(/^Poner nueva fecha/);

  await pickDateTime('Fecha', '2027-01-05');

  expect(screen.getByText(/^Esa fecha ya pasó/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Avisaremos a quienes/)).toBeNull();
});

test('duplicating an event creates the next date under another id', async () => {
  const getEventFilters = { countries: [{ country: 'ES', cities: ['Bilbao', 'Madrid'] }] };
  const { backend } = await renderEventActions({}, { getEventFilters });

  await pressControl(/^Duplicar/);
  await typeText('Ciudad', 'bilb');
  await pressControl('Bilbao');
  await pickDateTime('Fecha', '2027-03-06');
  await pressControl('Publicar evento');

  expect(backend.getInputs('saveEvent')).toMatchObject([
    {
      id: expect.stringMatching(/^id-/),
      updatedAt: null,
      name: 'Gira Hierro y Ceniza',
      city: 'Bilbao',
      startsAt: '2027-03-06T21:00',
    },
  ]);
});

test('another venue clears the error of an event that is already published', async () => {
  await renderEventActions({}, { saveEvent: refuseField('startsAt', 'duplicateEvent') });
  await pressControl(/^Duplicar/);
  await pickDateTime('Fecha', '2027-03-05');
  await pressControl('Publicar evento');
  expect(screen.getByText(/^Este evento ya está publicado/)).toBeOnTheScreen();

  await typeText('Sala', 'Nave Sur');

  expect(screen.queryByText(/^Este evento ya está publicado/)).toBeNull();
});

test('publishing a duplicate returns to the list, not to the original', async () => {
  await renderEventList({ saveEvent: buildTestEvent({ id: 'copy' }) });
  await pressControl(/^Gira Hierro y Ceniza, /);
  await pressControl(/^Duplicar/);
  await pickDateTime('Fecha', '2027-03-06');

  await pressControl('Publicar evento');

  expect(screen.getByRole('button', { name: 'Añadir un evento' })).toBeOnTheScreen();
});

test('a city in another time zone selects that zone', async () => {
  await renderEventActions();
  await pressControl(/^Duplicar/);

  await typeText('Ciudad', 'Las Palmas');

  expect(screen.getByRole('button', { name: 'Zona horaria: Canarias' })).toBeOnTheScreen();
});

test('a country with several time zones offers them by name', async () => {
  const { backend } = await renderEventActions();
  await pressControl('Editar evento');

  await openPicker('Zona horaria');
  await pressControl('Canarias', 'radio');
  await pressControl('Guardar cambios');

  expect(backend.getInputs('saveEvent')).toMatchObject([
    { timeZone: 'Atlantic/Canary', startsAt: '2027-03-05T21:00' },
  ]);
});

test.each([
  ['23:00', '2027-03-05T23:00'],
  ['01:00', '2027-03-06T01:00'],
])('the end time %s of a concert at 2027-03-05T21:00 is %s', async (endTime, expectedEndsAt) => {
  const { backend } = await renderEventActions();
  await pressControl('Editar evento');

  await pressControl('Añadir hora de fin');
  await pickDateTime('Hora de fin', endTime);
  await pressControl('Guardar cambios');

  expect(backend.getInputs('saveEvent')).toMatchObject([{ endsAt: expectedEndsAt }]);
});

test('a band created from the lineup picker joins the lineup', async () => {
  const { backend } = await renderEventActions({}, { saveBand: buildTestBand });
  await pressControl('Editar evento');
  await pressControl('Añadir banda');
  await typeText('Buscar banda o ciudad', 'Cal Viva');

  await pressControl('Crear «Cal Viva»');
  await pickCountry('Chile');
  await typeText('Ciudad', 'Temuco');
  await pressControl('Thrash metal', 'checkbox');
  await pressControl('Publicar banda');
  expect(screen.getByLabelText('Quitar Cal Viva')).toBeOnTheScreen();
  await pressControl('Guardar cambios');

  const [band] = backend.getInputs('saveBand');
  expect(backend.getInputs('saveEvent')).toMatchObject([{ bandIds: ['yunque-negro', band.id] }]);
});

test('deleting an upcoming event offers to cancel it instead', async () => {
  const cancelledEvent = buildTestEvent({ status: 'cancelled', announcedStatus: 'cancelled' });
  const { backend } = await renderEventList({ saveEvent: cancelledEvent });
  backend.responses.listEvents = buildPage([cancelledEvent]);

  await pressControl(/^Eliminar Gira Hierro y Ceniza/);
  await pressControl('Marcar como cancelado');

  expect(backend.getInputs('saveEvent')).toMatchObject([{ id: event.id, status: 'cancelled' }]);
  expect(screen.getByLabelText(/^Gira Hierro y Ceniza, .*Cancelado/)).toBeOnTheScreen();
});

test('deleting an event from its actions returns to a list without it', async () => {
  const { backend } = await renderEventList({ deleteEvent: { id: event.id } });
  await pressControl(/^Gira Hierro y Ceniza, /);
  backend.responses.listEvents = buildPage([]);

  await pressControl(/^Eliminar,/);
  await pressControl('Eliminar de todos modos');

  expect(backend.getInputs('deleteEvent')).toEqual([{ id: event.id }]);
  expect(screen.getByText('El escenario está vacío')).toBeOnTheScreen();
});
