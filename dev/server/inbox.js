const { once } = require('node:events');
const { callbackify } = require('node:util');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { LOOPBACK_HOST } = require('../stack/addresses');

const MAX_MESSAGE_COUNT = 5000;

/** Starts an SMTP server on a free port that keeps its messages in memory, newest first. */
const startInbox = async (onMessage) => {
  const messages = [];

  const receiveMessage = async (stream, { envelope }) => {
    const { subject = '', text = '' } = await simpleParser(stream);
    const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase());
    const message = { recipients, subject, text, receivedAt: new Date() };
    messages.unshift(message);
    messages.splice(MAX_MESSAGE_COUNT);
    onMessage?.(message);
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receiveMessage),
  });
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${server.address().port}`,
    messages,
    close: () => server.close(),
  };
};

const findSignInCode = (message) => /\b\d{6}\b/.exec(message.text)?.[0];

module.exports = { startInbox, findSignInCode };
