const assert = require('node:assert/strict');
const { test } = require('node:test');
const { inspect } = require('node:util');
const logger = require('firebase-functions/logger');
const countBy = require('lodash/countBy');
const times = require('lodash/times');
const { setUpTestApi } = require('../support/testApi');
const {
  createAccountDependencies,
  createUniqueEmail,
  findPathsContaining,
  formatOutcome,
  requestCode,
} = require('./support');

const api = setUpTestApi(createAccountDependencies);

const EMAIL = 'fan@example.com';

const sendRequest = (email = EMAIL, headers = {}) =>
  api.guest.request('requestSignInCode', { email }, headers);

const failNextSend = (context) => {
  context.mock.method(logger, 'error', () => {});
  const rejectMail = () => Promise.reject(new Error(`Recipient ${EMAIL} refused`));
  context.mock.method(api.dependencies.mailer, 'sendMail', rejectMail, { times: 1 });
};

test('requestSignInCode mails the trimmed, lower-case address in Spanish by default', async () => {
  await sendRequest('  Fan@Example.COM ');

  const [{ to, subject }] = api.dependencies.mailer.messages;
  assert.equal(to, 'fan@example.com');
  assert.match(subject, /^\d{6} es tu código de Estruendo$/);
});

test('requestSignInCode writes the text and the HTML in the language of Accept-Language', async () => {
  await sendRequest(EMAIL, { 'Accept-Language': 'en' });

  const [{ text, html }] = api.dependencies.mailer.messages;
  assert.match(text, /\n\d{6}\n\nIt expires in 10 minutes/);
  assert.match(html, />\d{6}<\/p>\s*<p>It expires in 10 minutes/);
});

test('requestSignInCode gives the same response with and without an account', async () => {
  const { user } = await api.signInAsMember();
  const expectedResponse = { status: 200, body: { resendDelaySeconds: 60 } };

  assert.deepEqual(await sendRequest(user.email), expectedResponse);
  assert.deepEqual(await sendRequest(createUniqueEmail()), expectedResponse);
});

test('requestSignInCode stores no code, e-mail address or IP address', async () => {
  const code = await requestCode(api, EMAIL);

  assert.deepEqual(await findPathsContaining([`"${code}"`, EMAIL, '127.0.0.1']), []);
});

test('requestSignInCode returns 429 with the remaining delay within a minute', async () => {
  await sendRequest();
  api.setNow('2027-01-08T12:00:45Z');

  const response = await fetch(`${api.getBaseUrl()}/requestSignInCode`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: 'FAN@example.com' }),
  });

  assert.equal(response.status, 429);
  assert.equal(response.headers.get('Retry-After'), '15');
  assert.equal((await response.json()).error.retryAfterSeconds, 15);
});

test('requestSignInCode refuses a sixth code for an address until the hour ends', async () => {
  for (const minute of times(5)) {
    api.setNow(`2027-01-08T12:0${minute}:00Z`);
    await requestCode(api, EMAIL);
  }

  assert.equal((await sendRequest()).body.error.retryAfterSeconds, 3360);
  api.setNow('2027-01-08T13:00:00Z');
  assert.equal(formatOutcome(await sendRequest()), '200');
});

test('requestSignInCode allows 30 of 40 concurrent addresses from one IP address', async () => {
  const responses = await Promise.all(times(40, () => sendRequest(createUniqueEmail())));

  assert.deepEqual(countBy(responses, formatOutcome), { 200: 30, '429 rateLimited': 10 });
});

test('requestSignInCode sends one e-mail for 10 concurrent requests', async () => {
  const responses = await Promise.all(times(10, () => sendRequest()));

  assert.deepEqual(countBy(responses, formatOutcome), { 200: 1, '429 rateLimited': 9 });
  assert.equal(api.dependencies.mailer.messages.length, 1);
});

test('a refused request does not count against the IP limit', async () => {
  api.dependencies.ipLimits.signInCodesPerHour = 2;
  await sendRequest();
  await sendRequest();

  assert.equal(formatOutcome(await sendRequest(createUniqueEmail())), '200');
});

test('a failed send returns 502 and counts against no limit', async (context) => {
  api.dependencies.ipLimits.signInCodesPerHour = 1;
  failNextSend(context);

  assert.equal(formatOutcome(await sendRequest()), '502 mailFailed');
  assert.equal(formatOutcome(await sendRequest()), '200');
});

test('a failed send is logged without the address', async (context) => {
  failNextSend(context);

  await sendRequest();

  assert.doesNotMatch(inspect(logger.error.mock.calls[0].arguments), /example\.com/);
});

test('a failed send leaves the previous code valid', async (context) => {
  const email = createUniqueEmail();
  const code = await requestCode(api, email);
  api.setNow('2027-01-08T12:01:00Z');
  failNextSend(context);

  assert.equal(formatOutcome(await sendRequest(email)), '502 mailFailed');
  assert.equal(formatOutcome(await api.guest.request('verifySignInCode', { email, code })), '200');
});

for (const [description, email, expectedCode] of [
  ['only spaces', '  ', 'required'],
  ['no domain', 'fan@', 'email'],
  ['two addresses', 'a@example.com,b@example.com', 'email'],
  ['a second header line', 'a@example.com\r\nBcc: b@example.com', 'email'],
  ['300 characters', `${'a'.repeat(288)}@example.com`, 'tooLong'],
]) {
  test(`requestSignInCode returns the field error ${expectedCode} for ${description}`, async () => {
    assert.equal((await sendRequest(email)).body.error.fieldErrors.email.code, expectedCode);
  });
}
