import { act, screen } from '@testing-library/react-native';
import { respondWithAnswer } from '../support/aiRecords';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { pressControl, renderApp, settleApp, typeText } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage, buildTestBand, buildTestEvent } from '../support/testRecords';

const INPUT_LABEL = 'Pregunta sobre música';
const FAILURE_MESSAGE = 'No se pudo generar, inténtalo de nuevo';

const answerQuestion = respondWithAnswer({ text: 'Prueba con Ánima.', bands: [], events: [] });

const buildExchange = (id, { createdAt = '2027-01-08T17:00:00.000Z', ...fields } = {}) => {
  const message = { requestId: id, bands: [], events: [], createdAt };
  return [
    { ...message, id, role: 'assistant', text: `Respuesta ${id}`, ...fields },
    { ...message, id: `question-${id}`, role: 'user', text: `Pregunta ${id}` },
  ];
};

const buildHistory = (messages, nextCursor) => ({
  ...buildPage(messages, nextCursor),
  remainingMessageCount: 27,
});

const renderAssistant = (responses, options) =>
  renderApp({
    path: 'assistant',
    accountId: TEST_ACCOUNT_ID,
    responses: {
      listChatMessages: buildHistory([]),
      generateAiResponse: answerQuestion,
      ...responses,
    },
    ...options,
  });

const sendQuestion = async (text) => {
  await typeText(INPUT_LABEL, text);
  await pressControl('Enviar pregunta');
};

const renderSentQuestion = async (generateAiResponse) => {
  const app = await renderAssistant({ generateAiResponse });
  await sendQuestion('Algo lento');
  await pressControl('Aceptar y continuar');
  return app;
};

test('a guest sees an invitation and no composer', async () => {
  await renderAssistant({}, { accountId: null });

  expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeVisible();
  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
});

test('declining the consent sends nothing and keeps the text', async () => {
  const { backend } = await renderAssistant();

  await sendQuestion('Algo lento');
  await pressControl('Ahora no');

  expect(backend.getInputs('generateAiResponse')).toEqual([]);
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Algo lento');
});

test('a question shows at once, with the typing indicator', async () => {
  await renderSentQuestion(neverRespond);

  expect(screen.getByText('Algo lento')).toBeVisible();
  expect(screen.getByText('Pensando…')).toBeVisible();
});

test('a suggested question gets an answer and lowers the message count', async () => {
  await renderAssistant();

  await pressControl('Quiero algo lento y pesado');
  await pressControl('Aceptar y continuar');

  expect(screen.getByText('Prueba con Ánima.')).toBeVisible();
  expect(screen.getByText('Te quedan 26 mensajes hoy')).toBeVisible();
});

test('an answer is readable after an offline restart', async () => {
  const app = await renderSentQuestion(answerQuestion);
  app.backend.isReachable = false;

  await app.restart();

  expect(screen.getByText('Prueba con Ánima.')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Sin conexión/);
});

test('501 characters get an error before any request', async () => {
  const { backend } = await renderAssistant();

  await sendQuestion('a'.repeat(501));

  expect(screen.getByText('501/500')).toBeVisible();
  expect(screen.getAllByText('Usa 500 caracteres como máximo')[0]).toBeVisible();
  expect(screen.queryByText('Aceptar y continuar')).toBeNull();
  expect(backend.getInputs('generateAiResponse')).toEqual([]);
});

test('500 emoji count as 500 characters', async () => {
  const { backend } = await renderAssistant();

  await sendQuestion('🤘'.repeat(500));
  await pressControl('Aceptar y continuar');

  expect(backend.getInputs('generateAiResponse')).toHaveLength(1);
});

test.each([
  ['a model failure', refuseWith(502, 'aiFailed')],
  ['a server error', refuseWith(500, 'internal')],
  ['a timeout', () => Promise.reject(new Error('timeout of 20000ms exceeded'))],
])('%s shows the failure message, and a retry sends the same request', async (_, failRequest) => {
  const { backend } = await renderSentQuestion(failRequest);
  expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  backend.responses.generateAiResponse = neverRespond;

  await pressControl('Reintentar');

  const [firstRequest, secondRequest] = backend.getInputs('generateAiResponse');
  expect(secondRequest).toEqual(firstRequest);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a failed question that is edited gets a new id', async () => {
  const { backend } = await renderSentQuestion(refuseWith(502, 'aiFailed'));

  await pressControl('Editar');
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Algo lento');
  await sendQuestion('Algo rápido');

  const [firstRequest, secondRequest] = backend.getInputs('generateAiResponse');
  expect(secondRequest.text).toBe('Algo rápido');
  expect(secondRequest.id).not.toBe(firstRequest.id);
});

test('a question that fails after the member has left is there when they return', async () => {
  let loseConnection;
  await renderSentQuestion(() => new Promise((resolve, reject) => (loseConnection = reject)));
  await pressControl('Volver');
  loseConnection(new Error('Network Error'));
  await settleApp();

  await pressControl('Diversión', 'tab');
  await pressControl('Asistente IA');

  expect(screen.getByText('Algo lento')).toBeVisible();
  expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
});

const sendQuestionAfterFailure = async (generateAiResponse) => {
  const app = await renderSentQuestion(refuseWith(502, 'aiFailed'));
  app.backend.responses.generateAiResponse = generateAiResponse;
  await sendQuestion('Algo rápido');
  return app;
};

test('a failed question stays in the conversation after another is answered', async () => {
  await sendQuestionAfterFailure(answerQuestion);

  expect(screen.getByText('Prueba con Ánima.')).toBeVisible();
  expect(screen.getByText('Algo lento')).toBeVisible();
  expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
});

test('the retry of an earlier failed question sends its original request', async () => {
  const { backend } = await sendQuestionAfterFailure(answerQuestion);

  await pressControl('Reintentar');

  const [firstRequest, , thirdRequest] = backend.getInputs('generateAiResponse');
  expect(thirdRequest).toEqual(firstRequest);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a failed question cannot be retried while another awaits its answer', async () => {
  await sendQuestionAfterFailure(neverRespond);

  expect(screen.getByRole('button', { name: 'Reintentar' })).toBeDisabled();
});

test('an answered question that is asked again gets a second answer', async () => {
  await renderSentQuestion(answerQuestion);

  await sendQuestion('Algo lento');

  expect(screen.getAllByText('Prueba con Ánima.')).toHaveLength(2);
});

test('older messages load under their own day', async () => {
  const olderMessages = buildExchange('a', { createdAt: '2027-01-08T05:59:00.000Z' });
  await renderAssistant({
    listChatMessages: ({ cursor }) =>
      cursor ? buildHistory(olderMessages) : buildHistory(buildExchange('b'), 'next'),
  });

  await pressControl('Ver mensajes anteriores');

  expect(screen.getByText('Respuesta a')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Hoy' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Ayer' })).toBeVisible();
});

test.each([
  [/^Yunque Negro/, 'getBand', 'yunque-negro'],
  [/^Gira Hierro y Ceniza, Cancelado/, 'getEvent', 'gira-hierro'],
])('the card %s opens its screen', async (cardName, operation, expectedId) => {
  const cards = { bands: [buildTestBand()], events: [buildTestEvent({ status: 'cancelled' })] };
  const { backend } = await renderAssistant({
    listChatMessages: buildHistory(buildExchange('a', cards)),
  });

  await pressControl(cardName);

  expect(backend.getInputs(operation)).toEqual([{ id: expectedId }]);
});

test('a report sends the id of the answer and the reason', async () => {
  const { backend } = await renderAssistant({
    listChatMessages: buildHistory(buildExchange('a')),
    reportAiResponse: { id: 'a' },
  });

  await pressControl('Reportar respuesta a «Pregunta a»');
  await pressControl('Tiene datos falsos', 'radio');
  await pressControl('Enviar reporte');

  expect(backend.getInputs('reportAiResponse')).toEqual([{ id: 'a', reason: 'incorrect' }]);
  expect(screen.getByText('Gracias. Revisaremos la respuesta.')).toBeVisible();
});

test('a cleared conversation disappears before the history is fetched again', async () => {
  const { backend } = await renderAssistant({
    listChatMessages: buildHistory(buildExchange('a')),
    deleteChatMessages: {},
  });
  backend.responses.listChatMessages = neverRespond;

  await pressControl('Borrar conversación');
  await pressControl('Borrar todo');

  expect(screen.queryByText('Respuesta a')).toBeNull();
  expect(screen.getByText('Te quedan 27 mensajes hoy')).toBeVisible();
});

test('dictation appends the transcript to the typed text', async () => {
  const { adapters } = await renderAssistant();
  await typeText(INPUT_LABEL, 'Quiero');

  await pressControl('Dictar pregunta');
  act(() => adapters.speech.emitTranscript('algo'));
  act(() => adapters.speech.emitTranscript('algo lento'));
  await pressControl('Detener dictado');

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Quiero algo lento');
  expect(screen.getByRole('button', { name: 'Dictar pregunta' })).toBeVisible();
});

test('leaving the screen closes the microphone', async () => {
  const { adapters } = await renderAssistant();

  await pressControl('Dictar pregunta');
  await pressControl('Volver');

  expect(adapters.speech.transcribeSpeech.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a denied microphone permission says where to allow it', async () => {
  const { adapters } = await renderAssistant();

  await pressControl('Dictar pregunta');
  adapters.speech.finish('denied');
  await settleApp();

  expect(screen.getByText(/permite el micrófono .* en los ajustes del sistema/)).toBeVisible();
});

test('there is no microphone button where recognition is unavailable', async () => {
  await renderAssistant({}, { adapters: { speech: { isAvailable: () => false } } });

  expect(screen.getByLabelText(INPUT_LABEL)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Dictar pregunta' })).toBeNull();
});

test('a notification that would close the assistant from under another screen asks first', async () => {
  const { adapters } = await renderAssistant({
    listChatMessages: buildHistory(buildExchange('a', { bands: [buildTestBand()] })),
    getBand: neverRespond,
  });
  await typeText(INPUT_LABEL, 'A medio escribir');
  await pressControl(/^Yunque Negro/);

  act(() => adapters.pushGateway.emitTap({ data: { route: { name: 'Tabs' } } }));
  await settleApp();

  expect(screen.getByRole('button', { name: 'Cerrar panel' })).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('A medio escribir');
});
