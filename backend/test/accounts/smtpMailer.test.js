const assert = require('node:assert/strict');
const { once } = require('node:events');
const { test } = require('node:test');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { createSmtpMailer } = require('../../adapters/smtpMailer');
const { buildSignInMail } = require('../../services/accounts/signInMail');

const MESSAGE = { to: 'fan@example.com', ...buildSignInMail('004217', 'es') };

const connectMailer = async (context, serverHandlers, timeoutMs) => {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...serverHandlers,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  const url = `smtp://127.0.0.1:${server.server.address().port}`;
  return createSmtpMailer({ url, from: 'Estruendo <hola@example.com>', timeoutMs });
};

test('sendMail delivers the text and the HTML with their accents', async (context) => {
  let mail;
  const onData = async (stream, session, callback) => {
    mail = await simpleParser(stream);
    callback();
  };
  const mailer = await connectMailer(context, { onData });

  await mailer.sendMail(MESSAGE);

  assert.deepEqual(mail.from.value, [{ name: 'Estruendo', address: 'hola@example.com' }]);
  assert.equal(mail.subject, '004217 es tu código de Estruendo');
  assert.match(mail.text, /^Escribe este código.*\n\n004217\n/);
  assert.match(mail.html, />004217</);
});

test('sendMail rejects when the server refuses the recipient', async (context) => {
  const onRcptTo = (address, session, callback) => callback(new Error('Unknown mailbox'));
  const mailer = await connectMailer(context, { onRcptTo });

  await assert.rejects(mailer.sendMail(MESSAGE), { code: 'EENVELOPE' });
});

test('sendMail rejects after timeoutMs when the server never responds', async (context) => {
  const mailer = await connectMailer(context, { onConnect: () => {} }, 50);

  await assert.rejects(mailer.sendMail(MESSAGE), { code: 'ETIMEDOUT' });
});
