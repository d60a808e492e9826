import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  fillQuestionForm,
  fillTextFields,
  getToastMessage,
  pickDateTime,
  refuseField,
  renderConsoleWithPickers,
} from '../support/editorSteps';
import { refuseWith } from '../support/fakeBackend';
import { pressControl, typeText } from '../support/renderApp';
import { buildTestEvent } from '../support/testRecords';

const event = buildTestEvent();

const renderEditedForm = async () => {
  const app = await renderConsoleWithPickers(`editor/events/${event.id}`, {
    getEditorRecord: event,
  });
  await pressControl('Editar evento');
  await typeText('Precio', '30 €');
  return app;
};

const submitEditedForm = async (responses) => {
  const app = await renderEditedForm();
  Object.assign(app.backend.responses, responses);
  await pressControl('Guardar cambios');
  return app;
};

test('an empty form shows its errors under the fields, with no toast', async () => {
  const app = await renderConsoleWithPickers('editor/quote/form');

  await pressControl('Publicar frase');

  expect(screen.getAllByText('Completa este campo')).toHaveLength(3);
  expect(getToastMessage(app)).toBeUndefined();
});

test('correcting a field clears only its own error', async () => {
  await renderConsoleWithPickers('editor/quote/form');
  await pressControl('Publicar frase');

  await typeText('Frase', 'Más volumen');

  expect(screen.getAllByText('Completa este campo')).toHaveLength(2);
});

test('a javascript: ticket link is refused without a request, and the input stays', async () => {
  const { backend } = await renderEditedForm();
  await typeText('Enlace de entradas', 'javascript:alert(1)');

  await pressControl('Guardar cambios');

  expect(screen.getByText(/^Escribe una dirección web/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Precio')).toHaveDisplayValue('30 €');
  expect(backend.getInputs('saveEvent')).toEqual([]);
});

test.each([
  ['bandIds', 'unknownBand', /^Has elegido una banda que ya no está en el catálogo/],
  ['bandIds.0', 'invalid', 'Este valor no es válido'],
])(
  'a refusal of %s as %s appears under the lineup, with no toast',
  async (path, code, expectedText) => {
    const app = await submitEditedForm({ saveEvent: refuseField(path, code) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quitar Yunque Negro')).toBeOnTheScreen();
    expect(getToastMessage(app)).toBeUndefined();
  },
);

test('an end before the start gets its error, and the input stays', async () => {
  const { backend } = await renderEditedForm();
  backend.responses.saveEvent = refuseField('endsAt', 'beforeStart');
  await pressControl('Añadir hora de fin');
  await pickDateTime('Fecha de fin', '2027-03-04');

  await pressControl('Guardar cambios');

  expect(backend.getInputs('saveEvent')).toMatchObject([{ endsAt: '2027-03-04T23:30' }]);
  expect(screen.getByText('El fin debe ser posterior al inicio')).toBeOnTheScreen();
  expect(screen.getByLabelText('Precio')).toHaveDisplayValue('30 €');
});

test("the server's error for a field that the form lacks appears in a toast", async () => {
  const app = await submitEditedForm({ saveEvent: refuseField('status', 'invalid') });

  expect(getToastMessage(app)).toMatch(/^Revisa los datos/);
});

test("the schema's error for a field that the form lacks appears in a toast", async () => {
  const app = await renderConsoleWithPickers(`editor/events/${event.id}`, {
    getEditorRecord: buildTestEvent({ price: '9'.repeat(61) }),
  });
  await pressControl(/^Poner nueva fecha/);
  await pickDateTime('Fecha', '2027-04-01');

  await pressControl('Guardar cambios');

  expect(getToastMessage(app)).toMatch(/^Revisa los datos/);
});

test('a repeated trivia option gets its error and the focus', async () => {
  await renderConsoleWithPickers('editor/triviaQuestion/form', {
    saveTriviaQuestion: refuseField('options.3', 'repeated'),
  });
  await fillQuestionForm(['Cuatro', 'Seis', 'Siete', 'SEIS'], 'B');

  await pressControl('Publicar pregunta');

  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(screen.getByText('Hay valores repetidos')).toBeOnTheScreen();
  expect(focusedInput.props.value).toBe('SEIS');
});

test('a second quote for a date gets its error, and the input stays', async () => {
  await renderConsoleWithPickers('editor/quote/form', {
    saveQuote: refuseField('date', 'duplicateDate'),
  });
  await fillTextFields({ Frase: 'Rezagada', Autoría: 'Zarpazo' });
  await pickDateTime('Fecha', '2027-06-06');

  await pressControl('Publicar frase');

  expect(screen.getByText(/^Ese día ya tiene frase/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Frase')).toHaveDisplayValue('Rezagada');
});

test.each([
  ['phone', () => Promise.reject(new Error('Could not decode the image'))],
  ['server', async () => 'YTti'],
])(
  'a file that the %s cannot read as an image gets its error, and the input stays',
  async (_, pickImage) => {
    await renderConsoleWithPickers(
      'editor/band/form',
      { uploadImage: refuseField('imageBase64', 'unsupportedImage') },
      { imagePicker: { pickImage } },
    );
    await typeText('Nombre', 'Sin Rostro');

    await pressControl('Subir imagen');

    expect(screen.getByRole('alert')).toHaveTextContent(/imagen|foto/);
    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Sin Rostro');
    expect(screen.queryByText('Quitar imagen')).toBeNull();
  },
);

test('an offline form says that it needs a connection, and the input stays', async () => {
  const { setOnline } = await renderEditedForm();
  await setOnline(false);

  await pressControl('Guardar cambios');

  expect(screen.getByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Precio')).toHaveDisplayValue('30 €');
});

test('closing a changed form asks first', async () => {
  await renderEditedForm();

  await pressControl('Cerrar');

  expect(screen.getByText('¿Descartar los cambios?')).toBeOnTheScreen();
});

describe('after another editor saved the record', () => {
  const responses = {
    getEditorRecord: buildTestEvent({ venue: 'Nave Sur', updatedAt: '2027-01-08T17:59:00.000Z' }),
    saveEvent: refuseWith(409, 'editConflict'),
  };

  test('a save opens the conflict sheet, with no toast', async () => {
    const app = await submitEditedForm(responses);

    expect(screen.getByText('Hay una versión más reciente')).toBeOnTheScreen();
    expect(getToastMessage(app)).toBeUndefined();
  });

  test('a failure to load the newer version appears in a toast', async () => {
    const app = await submitEditedForm({
      ...responses,
      getEditorRecord: refuseWith(500, 'internal'),
    });

    expect(getToastMessage(app)).toMatch(/^El fallo es nuestro/);
  });

  test('discarding loads the newer version', async () => {
    await submitEditedForm(responses);

    await pressControl('Descartar mis cambios');

    expect(screen.getByLabelText('Sala')).toHaveDisplayValue('Nave Sur');
    expect(screen.getByLabelText('Precio')).toHaveDisplayValue('');
  });

  test('a merged form still shows an error under its field', async () => {
    await submitEditedForm(responses);
    await pressControl('Combinar con mis cambios');
    await typeText('Sala', '');

    await pressControl('Guardar cambios');

    expect(screen.getByText('Completa este campo')).toBeOnTheScreen();
  });
});

describe('after another editor deleted the record', () => {
  const responses = {
    getEditorRecord: refuseWith(404, 'notFound'),
    saveEvent: refuseWith(404, 'notFound'),
  };

  test.each([
    [404, 'notFound'],
    [409, 'editConflict'],
  ])('a save refused with %i %s reports the deletion, with no toast', async (status, code) => {
    const app = await submitEditedForm({ ...responses, saveEvent: refuseWith(status, code) });

    expect(screen.getByText('Alguien lo ha eliminado')).toBeOnTheScreen();
    expect(getToastMessage(app)).toBeUndefined();
  });

  test('the form can create the record again', async () => {
    const app = await submitEditedForm(responses);
    app.backend.responses.saveEvent = event;

    await pressControl('Seguir como nuevo');
    await pressControl('Publicar evento');

    expect(app.backend.getInputs('saveEvent')[1]).toMatchObject({
      id: event.id,
      updatedAt: null,
      price: '30 €',
    });
    expect(getToastMessage(app)).toBe('Evento publicado');
  });
});
