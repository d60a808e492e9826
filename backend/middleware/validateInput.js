const { isReadOperation } = require('@estruendo/common/operations');
const { findFieldErrors, findQueryFieldErrors } = require('@estruendo/common/validation');
const isPlainObject = require('lodash/isPlainObject');
const { ApiError, createFieldError, createInputError } = require('../utils/ApiError');

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;

// Ajv builds an error for each invalid field and array item, and a large body can hold a million.
const MAX_ENTRY_COUNT = 5000;

/** An empty parameter counts as absent. */
const readQuery = (request) =>
  Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));

const assertEntryCount = (field, entryCount) => {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw createFieldError(field, 'invalid', `has too many entries; received ${entryCount}`);
  }
};

/**
 * Returns the JSON body without the route's `readOnlyFields`. Cloud Functions parses the body
 * before Express sees it, so its size is read from `rawBody`.
 */
const readBody = (request, { readOnlyFields = [], maxBodyBytes = DEFAULT_MAX_BODY_BYTES }) => {
  const byteCount = request.rawBody?.length ?? 0;
  if (byteCount > maxBodyBytes) {
    const message = `The body must have at most ${maxBodyBytes} bytes; received ${byteCount}`;
    throw new ApiError(413, 'payloadTooLarge', message);
  }
  const body = byteCount === 0 ? {} : request.body;
  if (!isPlainObject(body)) {
    throw createFieldError('body', 'invalid', 'must be a JSON object');
  }

  const fields = Object.keys(body).filter((field) => !readOnlyFields.includes(field));
  assertEntryCount('body', fields.length);
  for (const field of fields.filter((name) => Array.isArray(body[name]))) {
    assertEntryCount(field, body[field].length);
  }
  return Object.fromEntries(fields.map((field) => [field, body[field]]));
};

/** Returns the request's query or body, trimmed and completed, if it matches `route.schema`. */
const validateInput = (route, request) => {
  const isRead = isReadOperation(route.name);
  const input = isRead ? readQuery(request) : readBody(request, route);
  const fieldErrors = (isRead ? findQueryFieldErrors : findFieldErrors)(route.schema, input);
  if (fieldErrors) {
    throw createInputError(fieldErrors);
  }
  return input;
};

module.exports = { validateInput };
