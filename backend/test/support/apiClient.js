const assert = require('node:assert/strict');
const { isReadOperation } = require('@estruendo/common/operations');

/** Returns a client that sends `defaultHeaders` to the API at `getBaseUrl()`. */
const createApiClient = (getBaseUrl, defaultHeaders = {}) => {
  /** Resolves to `{ status, body }`. */
  const request = async (operation, input = {}, extraHeaders = {}) => {
    const url = `${getBaseUrl()}/${operation}`;
    const headers = { ...defaultHeaders, ...extraHeaders };
    const response = isReadOperation(operation)
      ? await fetch(`${url}?${new URLSearchParams(input)}`, { headers })
      : await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json', ...headers },
          body: JSON.stringify(input),
        });
    return { status: response.status, body: await response.json() };
  };

  /** Resolves to the body of a response that must have status 200. */
  const call = async (operation, input, extraHeaders) => {
    const { status, body } = await request(operation, input, extraHeaders);
    assert.equal(status, 200, `${operation} returned ${status}: ${body?.error?.message}`);
    return body;
  };

  /** Resolves to the items of every page of a list operation. */
  const listAll = async (operation, input = {}) => {
    const items = [];
    let cursor = '';
    while (cursor !== null) {
      const page = await call(operation, { ...input, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  };

  return { request, call, listAll };
};

module.exports = { createApiClient };
