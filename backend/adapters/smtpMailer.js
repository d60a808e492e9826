const nodemailer = require('nodemailer');

// Shorter than the app's 20 second request timeout.
const DEFAULT_TIMEOUT_MS = 12_000;

/** `url` is an `smtp://` or `smtps://` connection URL. */
const createSmtpMailer = ({ url, from, timeoutMs = DEFAULT_TIMEOUT_MS }) => {
  const transport = nodemailer.createTransport(url, { from });

  // Nodemailer's own timeouts apply to each step of the SMTP dialogue, not to their sum.
  const sendMail = ({ to, subject, text, html }) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const error = new Error(`The SMTP server accepted no message within ${timeoutMs} ms`);
        reject(Object.assign(error, { code: 'ETIMEDOUT' }));
      }, timeoutMs);
      transport
        .sendMail({ to, subject, text, html })
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });

  return { sendMail };
};

module.exports = { createSmtpMailer };
