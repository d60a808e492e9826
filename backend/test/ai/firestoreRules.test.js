const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { after, before, test } = require('node:test');
const { assertFails, initializeTestEnvironment } = require('@firebase/rules-unit-testing');
const { setLogLevel } = require('firebase/firestore');

// The client SDK logs each denied write as an error.
setLogLevel('silent');

let environment;

before(async () => {
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(require.resolve('../../firestore.rules'), 'utf8') },
  });
});

after(() => environment.cleanup());

for (const path of [
  'users/owner/aiQuotas/daily',
  'users/owner/chatMessages/message',
  'users/owner/aiResponses/response',
  'users/owner/setlists/setlist',
  'aiQuotas/allGuests',
  'aiResponses/response',
  'aiReports/report',
]) {
  test(`the rules deny the owner's write and another member's read of ${path}`, async () => {
    const getReference = (userId) => environment.authenticatedContext(userId).firestore().doc(path);

    await assertFails(getReference('owner').set({ messageCount: 0 }));
    await assertFails(getReference('other').get());
  });
}
