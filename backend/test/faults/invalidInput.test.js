const assert = require('node:assert/strict');
const { before, mock, test } = require('node:test');
const { isReadOperation } = require('@estruendo/common/operations');
const { getAuth } = require('firebase-admin/auth');
const memoize = require('lodash/memoize');
const { ROUTES } = require('../../routes');
const { createAllDependencies } = require('../accounts/populatedAccount');
const { BAND_ID } = require('../ai/aiTestApi');
const { setUpTestApi } = require('../support/testApi');
const { createTestBand } = require('../support/testRecords');
const { buildMutations, serializeBody, serializeQuery } = require('./invalidInputs');
const { VALID_INPUTS } = require('./validInputs');

const api = setUpTestApi(() => ({ ...createAllDependencies(), supportEmail: 'a@example.com' }));

const MAX_REFUSAL_LENGTH = 8000;
// These ignore unknown parameters.
const HTML_OPERATIONS = ['getGoogleRedirect', 'getPrivacyPage', 'getAccountDeletionPage'];

// One verification for each token saves thousands of requests to the Auth emulator.
before(() => mock.method(getAuth(), 'verifyIdToken', memoize(getAuth().verifyIdToken)));

const encodeUnsignedToken = (payload) =>
  ['{"alg":"none","typ":"JWT"}', payload]
    .map((part) => `${Buffer.from(part).toString('base64url')}.`)
    .join('');

const INVALID_TOKENS = [
  '',
  'a.b.c',
  ...['null', '{"sub":', '{"sub":"a/b"}', '{"aud":{"toString":1}}'].map(encodeUnsignedToken),
];

const INVALID_HEADERS = [
  ...['', 'constructor', '../UTC', '+25:00', 'eUROPE/mADRID', 'Z'.repeat(5000)].map((value) => ({
    'X-Time-Zone': value,
  })),
  ...['__proto__', ';q=,*;q=x', 'xx,'.repeat(2000)].map((value) => ({ 'Accept-Language': value })),
  ...['', 'not an address', '::%', '1.2.3.4:5'].map((value) => ({ 'X-Forwarded-For': value })),
  ...INVALID_TOKENS.map((token) => ({ Authorization: `Bearer ${token}` })),
];

const NON_OBJECT_BODIES = [
  ['application/json', '{"id": '],
  ['application/json', '[]'],
  ['application/json', 'null'],
  ['application/json; charset=ebcdic', '{}'],
  ['text/plain', '{}'],
  ['application/octet-stream', '\0\x01'],
  ['application/x-www-form-urlencoded', 'id[a][b]=1'],
];

// An operation that is not in VALID_INPUTS must accept an empty input.
const CASES = ROUTES.flatMap((route) => {
  const entries = VALID_INPUTS.filter(([operation]) => operation === route.name);
  return (entries.length > 0 ? entries : [[route.name, () => ({})]]).map(
    ([, buildInput, createFixture]) => ({ route, buildInput, createFixture }),
  );
});

const signIn = ({ access }) => (access === 'editor' ? api.signInAsEditor() : api.signInAsMember());

/** `payload` is the query string of a read operation, or the body of any other. */
const sendPayload = async (operation, { idToken }, payload, extraHeaders) => {
  const url = `${api.getBaseUrl()}/${operation}`;
  const headers = {
    Authorization: `Bearer ${idToken}`,
    'Content-Type': 'application/json',
    ...extraHeaders,
  };
  const response = await (isReadOperation(operation)
    ? fetch(`${url}?${payload}`, { headers })
    : fetch(url, { method: 'POST', headers, body: payload }));
  const description = `${JSON.stringify(extraHeaders ?? {})} ${payload}`.slice(0, 500);
  return { status: response.status, text: await response.text(), description };
};

const sendInput = (operation, client, input, headers) => {
  const payload = isReadOperation(operation) ? serializeQuery(input) : serializeBody(input);
  return sendPayload(operation, client, payload, headers);
};

const isApiRefusal = ({ status, text }) =>
  status < 500 && text.startsWith('{"error":{"code":') && text.length <= MAX_REFUSAL_LENGTH;

for (const { route, buildInput, createFixture } of CASES) {
  test(`${route.name} answers each corrupted request with a short 4xx, or 200 if it is valid`, async () => {
    let [client] = await Promise.all([signIn(route), createTestBand({ id: BAND_ID })]);
    const fixture = await createFixture?.(api, client);
    const requests = [
      { mutate: (input) => input },
      ...INVALID_HEADERS.map((headers) => ({ mutate: (input) => input, headers })),
      ...buildMutations(buildInput(0, fixture)),
    ];

    const responses = [];
    for (const [index, { mutate, headers, isInvalid }] of requests.entries()) {
      const input = mutate(buildInput(index, fixture));
      const response = await sendInput(route.name, client, input, headers);
      responses.push({
        ...response,
        canSucceed: !isInvalid || HTML_OPERATIONS.includes(route.name),
      });
      if (route.name === 'deleteAccount' && response.status === 200) {
        client = await signIn(route);
      }
    }

    const failures = responses
      .filter((response) =>
        response.status === 200 ? !response.canSucceed : !isApiRefusal(response),
      )
      .map(({ status, description }) => `${status} for ${description}`);
    assert.equal(responses[0].status, 200, `The valid input was refused: ${responses[0].text}`);
    assert.deepEqual(failures, []);
    assert.equal({}.isPolluted, undefined);
  });
}

const WRITE_ROUTES = ROUTES.filter(({ name }) => !isReadOperation(name));

test('every POST operation returns 400 or 415 for a body that is not a JSON object', async () => {
  const editor = await api.signInAsEditor();

  for (const { name } of WRITE_ROUTES) {
    for (const [contentType, body] of NON_OBJECT_BODIES) {
      const { status } = await sendPayload(name, editor, body, { 'Content-Type': contentType });
      assert.ok([400, 415].includes(status), `${name} returned ${status} for ${body}`);
    }
  }
});

test('every POST operation returns 413 for a body of 12 MB', async () => {
  const editor = await api.signInAsEditor();
  const body = JSON.stringify({ recordType: 'band', fileBase64: 'A'.repeat(12_000_000) });

  for (const { name } of WRITE_ROUTES) {
    const { status } = await sendPayload(name, editor, body);
    assert.equal(`${name}: ${status}`, `${name}: 413`);
  }
});

test('importRecords returns 400 for 30 MB of base64 that end in an emoji', async () => {
  const editor = await api.signInAsEditor();
  const input = { recordType: 'band', fileBase64: `${'A'.repeat(30_000_000)}🤘` };

  assert.equal((await editor.request('importRecords', input)).status, 400);
});
