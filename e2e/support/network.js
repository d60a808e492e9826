const { LOOPBACK_HOST } = require('../../dev/stack/addresses');
const { API_URL, AUTH_URL } = require('./stackAddresses');

/** Returns the name of the API operation that `url` calls, or null for any other URL. */
const getOperation = (url) =>
  url.startsWith(API_URL) ? new URL(url).pathname.split('/').pop() : null;

const getInput = (request) =>
  request.postDataJSON() ?? Object.fromEntries(new URL(request.url()).searchParams);

/** Routes every request of the browser `context`. Requests that leave loopback are blocked. */
const interceptNetwork = async (context) => {
  const routeHandlers = new Map();
  const failingOperations = new Set();
  const abortedUrls = new Set();
  const pendingRequests = new Set();
  const apiRequests = [];
  let requestCount = 0;
  let isOnline = true;

  await context.route('**', (route, request) => {
    const url = request.url();
    const operation = getOperation(url);
    const isUnreachable = !isOnline && (operation || url.startsWith(AUTH_URL));
    if (isUnreachable || new URL(url).hostname !== LOOPBACK_HOST) {
      abortedUrls.add(url);
      return route.abort('internetdisconnected');
    }
    // Chromium reports no end for the requests of a page that it has left.
    if (request.isNavigationRequest()) {
      pendingRequests.clear();
    }
    pendingRequests.add(request);
    requestCount += 1;
    if (operation && operation !== 'getImage') {
      apiRequests.push({ operation, input: getInput(request) });
    }
    return routeHandlers.get(operation)?.(route) ?? route.continue();
  });
  context.on('requestfinished', (request) => pendingRequests.delete(request));
  context.on('requestfailed', (request) => pendingRequests.delete(request));

  /** Passes each call of `operation` to Playwright's `handleRoute(route)`. Returns its undo. */
  const routeOperation = (operation, handleRoute) => {
    failingOperations.add(operation);
    routeHandlers.set(operation, async (route) => handleRoute(route));
    return () => routeHandlers.delete(operation);
  };

  /** Holds each call of `operation` until the returned function is called. */
  const delayOperation = (operation) => {
    const heldRoutes = [];
    const restoreOperation = routeOperation(operation, (route) => {
      pendingRequests.delete(route.request());
      heldRoutes.push(route);
    });
    return () => {
      restoreOperation();
      return Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
    };
  };

  const failOperation = (operation, { status = 500, code = 'internal', ...errorFields } = {}) =>
    routeOperation(operation, (route) =>
      route.fulfill({
        status,
        json: { error: { code, message: 'Simulated failure', ...errorFields } },
      }),
    );

  const replaceResponse = (operation, json) =>
    routeOperation(operation, (route) => route.fulfill({ json }));

  return {
    setOnline: (value) => {
      isOnline = value;
    },
    getRequestCount: () => requestCount,
    isIdle: () => pendingRequests.size === 0,
    isExpectedFailure: (url) => abortedUrls.has(url) || failingOperations.has(getOperation(url)),
    controls: {
      apiRequests,
      routeOperation,
      delayOperation,
      failOperation,
      replaceResponse,
      allowFailure: (operation) => failingOperations.add(operation),
    },
  };
};

module.exports = { interceptNetwork };
