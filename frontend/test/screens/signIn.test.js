import { MINUTE_MS } from '@estruendo/common/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { refuseWith } from '../support/fakeBackend';
import { advanceTime, pressControl, renderApp, settleApp, typeText } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage, buildTestEvent } from '../support/testRecords';

const CODE_LABEL = 'Código de 6 dígitos';
const FAVOURITE_INPUT = { targetType: 'event', targetId: 'gira-hierro', isFavourite: true };

const openSignIn = async ({ responses, adapters } = {}) => {
  const app = await renderApp({
    path: 'agenda',
    adapters,
    responses: {
      listEvents: buildPage([buildTestEvent()]),
      requestSignInCode: { resendDelaySeconds: 60 },
      verifySignInCode: { customToken: TEST_ACCOUNT_ID },
      ...responses,
    },
  });
  await pressControl(/^Añadir Gira Hierro/);
  return app;
};

const requestCode = async (email = 'fan@example.com') => {
  await typeText('Correo electrónico', email);
  await pressControl('Enviarme un código');
};

const openCodeScreen = async (responses) => {
  const app = await openSignIn({ responses });
  await requestCode(' Fan@Example.com ');
  return app;
};

test('a pasted code signs in, applies the favourite and returns to the Agenda', async () => {
  const { backend } = await openCodeScreen();

  await typeText(CODE_LABEL, ' 004217 ');

  expect(backend.getInputs('verifySignInCode')).toEqual([
    { email: 'fan@example.com', code: '004217' },
  ]);
  expect(backend.getInputs('toggleFavourite')).toEqual([FAVOURITE_INPUT]);
  expect(screen.getByRole('button', { name: /^Quitar Gira Hierro/ })).toBeVisible();
});

test('abandoning sign-in drops the favourite, also for a later sign-in', async () => {
  const { backend } = await openSignIn();
  await pressControl('Seguir sin cuenta');

  await pressControl('Perfil', 'tab');
  await pressControl('Iniciar sesión');
  await requestCode();
  await typeText(CODE_LABEL, '004217');

  expect(screen.getByText('Aún no tienes eventos favoritos')).toBeVisible();
  expect(backend.getInputs('toggleFavourite')).toEqual([]);
});

test('an invalid address gets a field error and sends no request', async () => {
  const { backend } = await openSignIn();

  await requestCode('fan@');

  expect(screen.getByText('Escribe un correo válido, como tu@correo.com')).toBeOnTheScreen();
  expect(backend.getInputs('requestSignInCode')).toEqual([]);
});

test('a refused e-mail shows its error and keeps the address', async () => {
  await openSignIn({ responses: { requestSignInCode: refuseWith(502, 'mailFailed') } });

  await requestCode();

  expect(screen.getByText(/^No pudimos enviar el correo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Correo electrónico')).toHaveDisplayValue('fan@example.com');
});

test('offline, sign-in says that it needs a connection and the Agenda still works', async () => {
  const app = await openSignIn();
  await app.setOnline(false);

  await requestCode();
  expect(screen.getByText(/Para entrar necesitas conexión/)).toBeOnTheScreen();
  await pressControl('Cerrar');

  expect(screen.getByText('Gira Hierro y Ceniza')).toBeVisible();
});

describe('a rate limit', () => {
  const RATE_LIMIT_MESSAGE = /^Has pedido un código hace poco/;

  beforeEach(() =>
    openCodeScreen({
      requestSignInCode: refuseWith(429, 'rateLimited', { retryAfterSeconds: 1500 }),
    }),
  );

  test('counts down on the button', async () => {
    await advanceTime(MINUTE_MS);

    expect(screen.getByText(RATE_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reenviar en 24 min' })).toBeDisabled();
  });

  test('ends with its delay', async () => {
    jest.setSystemTime(Date.now() + 25 * MINUTE_MS);
    await settleApp();

    expect(screen.queryByText(RATE_LIMIT_MESSAGE)).toBeNull();
    expect(screen.getByRole('button', { name: 'Enviarme un código' })).toBeEnabled();
  });

  test('does not block another address', async () => {
    await typeText('Correo electrónico', 'otra@example.com');

    expect(screen.getByRole('button', { name: 'Enviarme un código' })).toBeEnabled();
  });

  test('still leads to the code screen', async () => {
    await pressControl('Ya tengo un código');

    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reenviar en 25 min' })).toBeDisabled();
  });
});

test.each([
  ['wrongCode', /^Ese código no es correcto/],
  ['codeExpired', /^El código ha caducado/],
  ['tooManyAttempts', /^Demasiados intentos con este código/],
])('%s shows its message and empties the field', async (errorCode, expectedMessage) => {
  await openCodeScreen({ verifySignInCode: refuseWith(400, errorCode) });

  await typeText(CODE_LABEL, '111111');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('a retry after initializeProfile fails does not verify the used code again', async () => {
  const { backend } = await openCodeScreen();
  const { initializeProfile } = backend.responses;
  backend.responses.initializeProfile = refuseWith(500, 'internal');
  await typeText(CODE_LABEL, '004217');
  backend.responses.initializeProfile = initializeProfile;

  await pressControl('Entrar');

  expect(backend.getInputs('verifySignInCode')).toHaveLength(1);
  expect(backend.getInputs('toggleFavourite')).toEqual([FAVOURITE_INPUT]);
});

test.each([
  ['auth/network-request-failed', /^El servicio de acceso no responde/],
  ['auth/user-disabled', 'Esta cuenta está desactivada.'],
])('the Firebase error %s shows a translated message', async (code, expectedMessage) => {
  const { adapters } = await openCodeScreen();
  adapters.auth.signInWithCustomToken.mockRejectedValue(Object.assign(new Error(code), { code }));

  await typeText(CODE_LABEL, '004217');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the resend countdown follows the clock, and starts again after a resend', async () => {
  const { backend } = await openCodeScreen();
  jest.setSystemTime(Date.now() + 45_000);
  await advanceTime(250);
  expect(screen.getByRole('button', { name: 'Reenviar en 15 s' })).toBeDisabled();
  await advanceTime(15_000);

  await pressControl('Reenviar código');

  expect(backend.getInputs('requestSignInCode')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Reenviar en 60 s' })).toBeDisabled();
});

test('"Cambiar de correo" returns to the typed address', async () => {
  await openCodeScreen();

  await pressControl('Cambiar de correo');

  expect(screen.getByLabelText('Correo electrónico')).toHaveDisplayValue('Fan@Example.com');
});

test('the sign-in link takes a member to the tabs', async () => {
  await renderApp({ path: 'sign-in', accountId: TEST_ACCOUNT_ID });

  expect(screen.getByRole('tab', { name: 'Noticias' })).toBeSelected();
});

describe('Google', () => {
  const pressGoogle = async (requestIdToken) => {
    const app = await openSignIn({ adapters: { googleSignIn: { requestIdToken } } });
    await pressControl('Continuar con Google');
    return app;
  };

  test('has no button where it is not configured', async () => {
    await openSignIn();

    expect(screen.getByText('Seguir sin cuenta')).toBeOnTheScreen();
    expect(screen.queryByText('Continuar con Google')).toBeNull();
  });

  test('signs in and applies the favourite', async () => {
    const { backend } = await pressGoogle(async () => TEST_ACCOUNT_ID);

    expect(backend.getInputs('toggleFavourite')).toEqual([FAVOURITE_INPUT]);
  });

  test('shows no error after a cancellation', async () => {
    await pressGoogle(async () => null);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Continuar con Google' })).toBeEnabled();
  });

  test('shows an error after a refusal', async () => {
    await pressGoogle(() => Promise.reject(new Error('invalid_client')));

    expect(screen.getByRole('alert')).toHaveTextContent(/^El servicio de acceso/);
  });
});

test('a double tap on "Enviarme un código" requests one code', async () => {
  const { backend } = await openSignIn();
  await typeText('Correo electrónico', 'fan@example.com');

  fireEvent.press(screen.getByRole('button', { name: 'Enviarme un código' }));
  await pressControl('Enviarme un código');

  expect(backend.getInputs('requestSignInCode')).toEqual([{ email: 'fan@example.com' }]);
});
