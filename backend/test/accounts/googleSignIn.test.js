const assert = require('node:assert/strict');
const { createHash, randomUUID } = require('node:crypto');
const { test } = require('node:test');
const { runInNewContext } = require('node:vm');
const { deleteApp, initializeApp } = require('firebase/app');
const {
  GoogleAuthProvider,
  connectAuthEmulator,
  getAuth,
  signInWithCredential,
} = require('firebase/auth');
const { setUpTestApi } = require('../support/testApi');
const {
  createAccountDependencies,
  createBearerClient,
  createUniqueEmail,
  signInWithCode,
} = require('./support');

const api = setUpTestApi(createAccountDependencies);

// The Auth emulator accepts JSON claims as a Google ID token.
const signInWithGoogle = async (context, email) => {
  const app = initializeApp({ apiKey: 'test' }, randomUUID());
  context.after(() => deleteApp(app));
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  const claims = JSON.stringify({ sub: randomUUID(), email, email_verified: true });
  const { user } = await signInWithCredential(auth, GoogleAuthProvider.credential(claims));
  return createBearerClient(api, await user.getIdToken());
};

const fetchRedirectPage = async (query = '') => {
  const response = await fetch(`${api.getBaseUrl()}/getGoogleRedirect${query}`);
  const html = await response.text();
  return { headers: response.headers, html, script: /<script>(.*)<\/script>/s.exec(html)[1] };
};

test('Google signs in to the account that a code created', async (context) => {
  const email = createUniqueEmail();
  const { id } = await (await signInWithCode(api, email)).call('initializeProfile');

  const client = await signInWithGoogle(context, email);

  assert.equal((await client.call('initializeProfile')).id, id);
});

test('a code signs in to the account that Google created', async (context) => {
  const email = createUniqueEmail();
  const { id } = await (await signInWithGoogle(context, email)).call('initializeProfile');

  const client = await signInWithCode(api, email);

  assert.equal((await client.call('initializeProfile')).id, id);
});

test('the page of getGoogleRedirect opens the app with the response fragment', async (context) => {
  const { script } = await fetchRedirectPage();
  const location = { hash: '#state=abc&id_token=a.b.c', replace: context.mock.fn() };

  runInNewContext(script, {
    location,
    document: { querySelector: () => ({}) },
    history: { replaceState: () => {} },
  });

  const [openedUrl] = location.replace.mock.calls[0].arguments;
  assert.equal(openedUrl, 'estruendo://google-sign-in#state=abc&id_token=a.b.c');
});

test('getGoogleRedirect returns the same page for any query', async () => {
  const { html: expectedHtml } = await fetchRedirectPage();

  const { html } = await fetchRedirectPage('?returnUrl=https://example.com&state=<b>');

  assert.equal(html, expectedHtml);
});

test('the Content-Security-Policy of getGoogleRedirect allows only its own script', async () => {
  const { headers, script } = await fetchRedirectPage();
  const expectedDirective = `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`;

  assert.ok(headers.get('Content-Security-Policy').split('; ').includes(expectedDirective));
});
