const nodemailer = require('nodemailer');
const { default: pTimeout } = require('p-timeout');

// Shorter than the app's 20 second request timeout.
const DEFAULT_TIMEOUT_MS = 12_000;

/** `url` is an `smtp://` or `smtps://` connection URL. */
const createSmtpMailer = ({ url, from, timeoutMs = DEFAULT_TIMEOUT_MS }) => {
  const transport = nodemailer.createTransport(url, { from });

  // Nodemailer's own timeouts apply to each step of the SMTP dialogue, not to their sum.
  const sendMail = ({ to, subject, text, html }) => {
    const timeoutError = new Error(`The SMTP server accepted no message within ${timeoutMs} ms`);
    return pTimeout(transport.sendMail({ to, subject, text, html }), {
      milliseconds: timeoutMs,
      message: Object.assign(timeoutError, { code: 'ETIMEDOUT' }),
    });
  };

  return { sendMail };
};

module.exports = { createSmtpMailer };
