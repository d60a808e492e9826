const { isReadOperation } = require('@estruendo/common/operations');
const { Router } = require('express');
const { requireAccess } = require('../middleware/requireAccess');
const { validateBody, validateQuery } = require('../middleware/validateInput');

/**
 * A route is `{ name, access, schema, controller }`, with the optional `requiresMember`,
 * `readOnlyFields` and `maxBodyBytes` that the middleware documents.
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
    const path = `/${route.name}`;
    const callController = (request, response) => route.controller(request, response, dependencies);
    if (isReadOperation(route.name)) {
      router.get(path, requireAccess(route), validateQuery(route), callController);
    } else {
      router.post(path, requireAccess(route), validateBody(route), callController);
    }
  }
  return router;
};

module.exports = { ROUTES, createRouter };
