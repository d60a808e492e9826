const { randomUUID } = require('node:crypto');
const { readSignInCode } = require('./backend');

const createUniqueEmail = () => `fan-${randomUUID().slice(0, 8)}@example.com`;

/** Submits `email` on the open sign-in screen. */
const requestSignInCode = async ({ page }, email = createUniqueEmail()) => {
  await page.getByRole('textbox', { name: 'Correo electrónico' }).fill(email);
  await page.getByRole('button', { name: 'Enviarme un código' }).click();
};

const fillSignInCode = ({ page }, code) =>
  page.getByRole('textbox', { name: 'Código de 6 dígitos' }).fill(code);

/** Completes the open sign-in screen with the code that reaches the dev server's inbox. */
const signInByEmail = async (app, email = createUniqueEmail()) => {
  await requestSignInCode(app, email);
  await fillSignInCode(app, ` ${await readSignInCode(email)} `);
  await app.page.getByText('Ya estás dentro').waitFor();
};

module.exports = { requestSignInCode, fillSignInCode, signInByEmail };
