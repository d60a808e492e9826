const express = require('express');
const escape = require('lodash/escape');
const { renderPage } = require('./page');

const PAGE_MESSAGE_COUNT = 30;
const REFRESH_INTERVAL_SECONDS = '10';

const renderMessage = ({ recipients, subject, text, receivedAt }) => `
  <article class="message">
    <small>${escape(recipients.join(', '))} · ${receivedAt.toLocaleTimeString('es')}</small>
    <h2>${escape(subject)}</h2>
    <pre>${escape(text)}</pre>
  </article>`;

const renderInbox = (messages) => {
  const messagesHtml =
    messages.slice(0, PAGE_MESSAGE_COUNT).map(renderMessage).join('') ||
    '<p>Todavía no hay mensajes. Pide un código de acceso en la app y aparecerá aquí.</p>';
  return renderPage('Correo', `<div class="column"><h1>Correo</h1>${messagesHtml}</div>`);
};

/** `GET /mail?to=ADDRESS` returns JSON; `GET /mail` returns a page. */
const createMailRouter = (messages) =>
  express.Router().get('/mail', (request, response) => {
    if (request.query.to === undefined) {
      return response.set('Refresh', REFRESH_INTERVAL_SECONDS).send(renderInbox(messages));
    }
    const address = String(request.query.to).toLowerCase();
    return response.json(
      messages
        .filter(({ recipients }) => recipients.includes(address))
        .map(({ subject, text }) => ({ subject, text })),
    );
  });

module.exports = { createMailRouter };
