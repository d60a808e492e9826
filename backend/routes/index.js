const { isReadOperation } = require('@estruendo/common/operations');
const { Router } = require('express');
const { createOperationHandler } = require('../middleware/createOperationHandler');

/**
 * A route is `{ name, access, schema, controller }`, with the optional `requiresMember`,
 * `readOnlyFields`, `maxBodyBytes` and `timeoutMs` that the middleware documents.
 */
const ROUTES = [
  ...require('./statusRoutes'),
  ...require('./newsRoutes'),
  ...require('./eventRoutes'),
  ...require('./bandRoutes'),
  ...require('./videoRoutes'),
  ...require('./searchRoutes'),
  ...require('./signInRoutes'),
  ...require('./profileRoutes'),
  ...require('./privacyRoutes'),
  ...require('./favouriteRoutes'),
  ...require('./imageRoutes'),
  ...require('./notificationRoutes'),
  ...require('./triviaRoutes'),
  ...require('./quoteRoutes'),
  ...require('./battleRoutes'),
  ...require('./testResultRoutes'),
  ...require('./setlistRoutes'),
  ...require('./aiRoutes'),
  ...require('./editorRoutes'),
  ...require('./importRoutes'),
];

const createRouter = (dependencies) => {
  const router = Router();
  for (const route of ROUTES) {
    const method = isReadOperation(route.name) ? 'get' : 'post';
    router[method](`/${route.name}`, createOperationHandler(route, dependencies));
  }
  return router;
};

module.exports = { ROUTES, createRouter };
