const assert = require('node:assert/strict');
const { test } = require('node:test');
const { getAuth } = require('firebase-admin/auth');
const { finishAccountDeletions } = require('../../jobs/finishAccountDeletions');
const { createAllDependencies, createPopulatedAccount } = require('../accounts/populatedAccount');
const { createUniqueEmail, requestCode, signInWithCode } = require('../accounts/support');
const { buildAiInput } = require('../ai/aiTestApi');
const { setUpTestApi } = require('../support/testApi');

const api = setUpTestApi(createAllDependencies);

/** Returns an array that receives each line printed until the test of `context` ends. */
const captureOutput = (context) => {
  const lines = [];
  for (const stream of [process.stdout, process.stderr]) {
    const write = stream.write.bind(stream);
    // The test runner reports through the same stream, in buffers.
    context.mock.method(stream, 'write', (chunk, ...options) =>
      typeof chunk === 'string' ? lines.push(chunk) > 0 : write(chunk, ...options),
    );
  }
  return lines;
};

/** Throws for a line that is not JSON. The logger appends a stack to the message of an error. */
const summarizeLine = (line) => {
  const { severity, message } = JSON.parse(line);
  return `${severity} ${message.split('\n')[0].replace('Error: ', '')}`;
};

const assertLogged = (lines, expectedSummaries, privateValues) => {
  assert.deepEqual(lines.map(summarizeLine), expectedSummaries);
  assert.deepEqual(
    privateValues.filter((value) => lines.join().includes(value)),
    [],
  );
};

const rejectQuotingArguments = (...values) =>
  Promise.reject(new Error(`Refused ${JSON.stringify(values)}`));

test('a sign-in, every member write and a deletion log only the notification job', async (context) => {
  const lines = captureOutput(context);
  const email = createUniqueEmail();

  await signInWithCode(api, email);
  const editor = await createPopulatedAccount(api);
  await editor.call('deleteAccount');

  assertLogged(
    lines,
    ['INFO Notification job finished'],
    [email, editor.user.email, editor.idToken],
  );
});

test('a failed sign-in mail is logged without its address or code', async (context) => {
  const lines = captureOutput(context);
  const sendSpy = context.mock.method(api.dependencies.mailer, 'sendMail', rejectQuotingArguments);

  await api.guest.request('requestSignInCode', { email: 'nuria@example.com' });

  const [code] = /\d{6}/.exec(sendSpy.mock.calls[0].arguments[0].text);
  assertLogged(lines, ['ERROR Sign-in mail failed'], ['nuria@example.com', '127.0.0.1', code]);
});

test('a failed account lookup is logged without its address or code', async (context) => {
  const lines = captureOutput(context);
  const email = createUniqueEmail();
  const code = await requestCode(api, email);
  context.mock.method(getAuth(), 'getUserByEmail', rejectQuotingArguments);

  await api.guest.request('verifySignInCode', { email, code });

  assertLogged(lines, ['ERROR Operation failed'], [email, code]);
});

test('a failed token verification is logged without the token', async (context) => {
  const lines = captureOutput(context);
  const member = await api.signInAsMember();
  context.mock.method(getAuth(), 'verifyIdToken', rejectQuotingArguments);

  await member.request('getProfile');

  assertLogged(lines, ['ERROR Operation failed'], [member.idToken.split('.')[1]]);
});

test('a malformed completion is logged without the question or the answer', async (context) => {
  const lines = captureOutput(context);
  const member = await api.signInAsMember();
  api.dependencies.aiClient.setOutput({ text: ['private-answer'] });

  await member.request('generateAiResponse', buildAiInput('chat', { text: 'private-question' }));

  assertLogged(lines, ['WARNING AI generation failed'], ['private-question', 'private-answer']);
});

test('a failed account purge is logged without the address', async (context) => {
  const lines = captureOutput(context);
  const member = await api.signInAsMember();
  context.mock.method(getAuth(), 'deleteUser', () => rejectQuotingArguments(member.user));

  await member.call('deleteAccount');
  await assert.rejects(finishAccountDeletions(api.dependencies), {
    message: '1 of 1 account purges failed',
  });

  assertLogged(
    lines,
    ['ERROR Account purge interrupted', 'ERROR Account purge failed'],
    [member.user.email],
  );
});
