const { once } = require('node:events');
const express = require('express');

const PARSER_OPTIONS = {
  limit: '32mb',
  verify: (request, response, rawBody) => {
    request.rawBody = rawBody;
  },
};

// Express 5 would parse the query again with the inner app's parser, which nests nothing.
const keepNestedQuery = (request, response, next) => {
  Object.defineProperty(request, 'query', { value: request.query });
  next();
};

/** Serves `app` on a free loopback port, behind the parsers that Cloud Functions provides. */
const serveApp = async (app) => {
  const server = express()
    .set('env', 'test')
    .set('query parser', 'extended')
    .use(express.json(PARSER_OPTIONS))
    .use(express.text(PARSER_OPTIONS))
    .use(express.urlencoded({ ...PARSER_OPTIONS, extended: true }))
    .use(express.raw({ ...PARSER_OPTIONS, type: '*/*' }))
    .use(keepNestedQuery)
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
