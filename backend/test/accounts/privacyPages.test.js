const assert = require('node:assert/strict');
const { test } = require('node:test');
const { PRIVACY_POLICY } = require('@estruendo/common/privacyPolicy');
const escape = require('lodash/escape');
const mapValues = require('lodash/mapValues');
const { setUpTestApi } = require('../support/testApi');
const { formatOutcome } = require('./support');

const api = setUpTestApi(() => ({ supportEmail: 'rock&roll@example.com' }));

const fetchPage = async (path, language = 'es') => {
  const headers = { 'Accept-Language': language };
  const response = await fetch(`${api.getBaseUrl()}/${path}`, { headers });
  assert.equal(response.headers.get('Content-Type'), 'text/html; charset=utf-8');
  return response.text();
};

test('both languages of the policy have the same sections and paragraph counts', () => {
  const countParagraphs = ({ sections }) => mapValues(sections, 'paragraphs.length');

  assert.deepEqual(countParagraphs(PRIVACY_POLICY.en), countParagraphs(PRIVACY_POLICY.es));
});

for (const [language, { sections }] of Object.entries(PRIVACY_POLICY)) {
  test(`getPrivacyPage has every paragraph for Accept-Language ${language}`, async () => {
    const html = await fetchPage('getPrivacyPage', language);

    for (const paragraph of Object.values(sections).flatMap(({ paragraphs }) => paragraphs)) {
      assert.ok(html.includes(`<p>${escape(paragraph)}</p>`), paragraph);
    }
  });
}

test('getAccountDeletionPage has the steps and the escaped contact address', async () => {
  const html = await fetchPage('getAccountDeletionPage');

  assert.match(html, /escribe ELIMINAR/);
  assert.match(html, /href="mailto:rock&amp;roll@example.com"/);
});

test('the language parameter overrides Accept-Language', async () => {
  const html = await fetchPage('getAccountDeletionPage?language=en');

  assert.match(html, /<h1>Delete your account<\/h1>/);
});

test('getPrivacyPage ignores an unknown parameter', async () => {
  assert.equal(
    await fetchPage('getPrivacyPage?utm_source=store'),
    await fetchPage('getPrivacyPage'),
  );
});

test('getPrivacyPage returns 400 for an unsupported language', async () => {
  const response = await api.guest.request('getPrivacyPage', { language: 'fr' });

  assert.equal(formatOutcome(response), '400 invalidInput');
});

test('getSupportContact returns the configured address', async () => {
  assert.deepEqual(await api.guest.call('getSupportContact'), {
    supportEmail: 'rock&roll@example.com',
  });
});
