const express = require('express');
const { refuseUnknownOperation, sendError } = require('./middleware/handleErrors');
const { readRequestContext } = require('./middleware/readRequestContext');
const { createRouter } = require('./routes');

// The app mounts no body parser: Cloud Functions has already consumed the request stream.
const createApp = (dependencies) => {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  // Google's front end is the only proxy; trusting more hops would let clients choose their IP.
  app.set('trust proxy', 1);
  app.use(readRequestContext(dependencies.getNow));
  app.use(createRouter(dependencies));
  app.use(refuseUnknownOperation);
  app.use(sendError);
  return app;
};

module.exports = { createApp };
