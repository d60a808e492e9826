const assert = require('node:assert/strict');
const crypto = require('node:crypto');
const { beforeEach, test } = require('node:test');
const { getAuth } = require('firebase-admin/auth');
const countBy = require('lodash/countBy');
const times = require('lodash/times');
const { setUpTestApi } = require('../support/testApi');
const {
  createAccountDependencies,
  createUniqueEmail,
  formatOutcome,
  requestCode,
  signInWithCode,
} = require('./support');

const api = setUpTestApi(createAccountDependencies);

let email;

beforeEach(() => {
  email = createUniqueEmail();
});

const requestFixedCode = (context, randomNumber) => {
  context.mock.method(crypto, 'randomInt', () => randomNumber, { times: 1 });
  return requestCode(api, email);
};

const verifyCode = async (code) =>
  formatOutcome(await api.guest.request('verifySignInCode', { email, code }));

const verifyConcurrently = async (code, requestCount) =>
  countBy(await Promise.all(times(requestCount, () => verifyCode(code))));

test('the random number 4217 is mailed as 004217', async (context) => {
  assert.equal(await requestFixedCode(context, 4217), '004217');
});

for (const pastedCode of [' 004217 ', '004 217', '004\u00a0217\n']) {
  test(`verifySignInCode accepts the pasted code ${JSON.stringify(pastedCode)}`, async (context) => {
    await requestFixedCode(context, 4217);

    assert.equal(await verifyCode(pastedCode), '200');
  });
}

for (const code of ['4217', '0042170', 'abcdef', 104217]) {
  test(`verifySignInCode refuses the malformed code ${JSON.stringify(code)}`, async () => {
    assert.equal(await verifyCode(code), '400 invalidInput');
  });
}

test('verifySignInCode accepts only the newest code, once', async (context) => {
  await requestFixedCode(context, 111111);
  api.setNow('2027-01-08T12:01:00Z');
  await requestFixedCode(context, 222222);

  assert.equal(await verifyCode('111111'), '400 wrongCode');
  assert.equal(await verifyCode('222222'), '200');
  assert.equal(await verifyCode('222222'), '400 codeExpired');
});

test('verifySignInCode issues one token for 5 concurrent requests with the code', async () => {
  const code = await requestCode(api, email);

  assert.deepEqual(await verifyConcurrently(code, 5), { 200: 1, '400 codeExpired': 4 });
});

test('verifySignInCode compares 5 of 10 concurrent wrong codes', async (context) => {
  await requestFixedCode(context, 4217);
  const comparisonSpy = context.mock.method(crypto, 'timingSafeEqual');

  const outcomeCounts = await verifyConcurrently('999999', 10);

  assert.deepEqual(outcomeCounts, { '400 wrongCode': 5, '400 tooManyAttempts': 5 });
  assert.equal(comparisonSpy.mock.callCount(), 5);
});

for (const [wrongCodeCount, expectedOutcome] of [
  [4, '200'],
  [5, '400 tooManyAttempts'],
]) {
  test(`the code gets ${expectedOutcome} after ${wrongCodeCount} wrong codes`, async (context) => {
    await requestFixedCode(context, 4217);
    await verifyConcurrently('999999', wrongCodeCount);

    assert.equal(await verifyCode('004217'), expectedOutcome);
  });
}

for (const [time, expectedOutcome] of [
  ['12:09:59', '200'],
  ['12:10:00', '400 codeExpired'],
]) {
  test(`a code from 12:00:00 gets ${expectedOutcome} at ${time}`, async () => {
    const code = await requestCode(api, email);
    api.setNow(`2027-01-08T${time}Z`);

    assert.equal(await verifyCode(code), expectedOutcome);
  });
}

test('verifySignInCode refuses the code of another address', async () => {
  const code = await requestCode(api, createUniqueEmail());

  assert.equal(await verifyCode(code), '400 codeExpired');
});

test('a code signs in to the existing account of its address in any letter case', async () => {
  const { user } = await api.signInAsMember({ email });

  const client = await signInWithCode(api, ` ${email.toUpperCase()} `);

  assert.equal((await client.call('getProfile')).id, user.id);
});

test('a code never signs in to an account that holds its address unverified', async () => {
  const { uid } = await getAuth().createUser({ email, password: 'test-password' });

  const profile = await (await signInWithCode(api, email)).call('initializeProfile');

  assert.notEqual(profile.id, uid);
  assert.equal(profile.email, email);
  assert.equal((await getAuth().getUser(uid)).emailVerified, false);
});

test('verifySignInCode returns 403 for a disabled account', async () => {
  await getAuth().createUser({ email, emailVerified: true, disabled: true });

  assert.equal(await verifyCode(await requestCode(api, email)), '403 accountDisabled');
});
