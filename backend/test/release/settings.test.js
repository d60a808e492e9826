const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { test } = require('node:test');
const { declaredParams } = require('firebase-functions/params');
const map = require('lodash/map');
const { declareParams } = require('../../config/params');

assert.ok(process.env.FIRESTORE_EMULATOR_HOST, 'Run the backend tests with npm run test:backend');
process.env.GCLOUD_PROJECT = 'demo-settings';
const { finishAccountDeletions } = require('../../index');

const REQUIRED_SETTINGS = {
  HASH_KEY: 'test-hash-key',
  MAIL_FROM: 'acceso@example.com',
  NEWS_FEED_URL: 'https://blog.test/feed',
  SMTP_URL: 'smtp://mail.test',
  SUPPORT_EMAIL: 'soporte@example.com',
};

test('a deployment requires exactly the required settings', () => {
  // AI_API_KEY depends on the developer's own backend/.env.
  const names = map(declaredParams, 'name').filter((name) => name !== 'AI_API_KEY');

  assert.deepEqual(names.sort(), Object.keys(REQUIRED_SETTINGS));
});

for (const name of Object.keys(REQUIRED_SETTINGS)) {
  test(`a function fails with the name of an empty ${name}`, () => {
    Object.assign(process.env, REQUIRED_SETTINGS, { [name]: '' });

    assert.throws(() => finishAccountDeletions.run({}), {
      message: `The setting ${name} is missing; see docs/deployment.md`,
    });
  });
}

test('a function runs with only the required settings', async () => {
  Object.assign(process.env, REQUIRED_SETTINGS, { AI_BASE_URL: '', AI_API_KEY: '' });

  await assert.doesNotReject(finishAccountDeletions.run({}));
});

for (const [fileName, content, expectedSecrets] of [
  ['.env', '# AI_BASE_URL=https://model.test', ['HASH_KEY', 'SMTP_URL']],
  ['.env.other-project', 'AI_BASE_URL=https://model.test', ['HASH_KEY', 'SMTP_URL']],
  ['.env', 'AI_BASE_URL=https://model.test', ['HASH_KEY', 'SMTP_URL', 'AI_API_KEY']],
  ['.env.demo-settings', 'AI_BASE_URL=https://model.test', ['HASH_KEY', 'SMTP_URL', 'AI_API_KEY']],
]) {
  test(`declareParams returns ${expectedSecrets} for "${content}" in ${fileName}`, (context) => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'estruendo-settings-'));
    context.after(() => fs.rmSync(directory, { recursive: true }));
    fs.writeFileSync(path.join(directory, fileName), `${content}\n`);

    assert.deepEqual(map(declareParams(directory), 'name'), expectedSecrets);
  });
}
