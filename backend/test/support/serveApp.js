const { once } = require('node:events');
const express = require('express');

const keepRawBody = (request, response, rawBody) => {
  request.rawBody = rawBody;
};

/** Serves `app` on a free loopback port, behind the body parser that Cloud Functions provides. */
const serveApp = async (app) => {
  const server = express()
    .use(express.json({ limit: '32mb', verify: keepRawBody }))
    .use(app)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, close };
};

module.exports = { serveApp };
