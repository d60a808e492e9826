const { default: pTimeout } = require('p-timeout');
const { REQUEST_TIMEOUT_MS } = require('../config/timeouts');
const { requireAccess } = require('./requireAccess');
const { validateInput } = require('./validateInput');

/**
 * Checks access, validates the input and calls the controller, all within `route.timeoutMs`.
 * After a timeout of the access check the controller never starts, so it cannot overwrite the
 * result of a later request once Firestore is back.
 */
const createOperationHandler = (route, dependencies) => async (request, response) => {
  const { requestTimeoutMs = REQUEST_TIMEOUT_MS } = dependencies;
  const deadline = performance.now() + (route.timeoutMs ?? requestTimeoutMs);
  await pTimeout(requireAccess(route, request), { milliseconds: requestTimeoutMs });
  request.input = validateInput(route, request);
  await pTimeout(route.controller(request, response, dependencies), {
    milliseconds: Math.max(1, Math.round(deadline - performance.now())),
  });
};

module.exports = { createOperationHandler };
