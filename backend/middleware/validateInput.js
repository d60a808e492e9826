const { findFieldErrors, findQueryFieldErrors } = require('@estruendo/common/validation');
const isPlainObject = require('lodash/isPlainObject');
const { ApiError, createFieldError, createInputError } = require('../utils/ApiError');

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;

/** Sets `request.input` to the validated query. An empty parameter counts as absent. */
const validateQuery = (route) => (request, response, next) => {
  const input = Object.fromEntries(
    Object.entries(request.query).filter(([, value]) => value !== ''),
  );
  const fieldErrors = findQueryFieldErrors(route.schema, input);
  if (fieldErrors) {
    throw createInputError(fieldErrors);
  }
  request.input = input;
  next();
};

/**
 * Sets `request.input` to the validated JSON body, without the route's `readOnlyFields`.
 * Cloud Functions parses the body before Express sees it, so the size is read from `rawBody`.
 */
const validateBody = (route) => (request, response, next) => {
  const { schema, readOnlyFields = [], maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = route;
  const byteCount = request.rawBody?.length ?? 0;
  if (byteCount > maxBodyBytes) {
    const message = `The body must have at most ${maxBodyBytes} bytes; received ${byteCount}`;
    throw new ApiError(413, 'payloadTooLarge', message);
  }
  const body = byteCount === 0 ? {} : request.body;
  if (!isPlainObject(body)) {
    throw createFieldError('body', 'invalid', 'must be a JSON object');
  }

  const input = Object.fromEntries(
    Object.entries(body).filter(([field]) => !readOnlyFields.includes(field)),
  );
  const fieldErrors = findFieldErrors(schema, input);
  if (fieldErrors) {
    throw createInputError(fieldErrors);
  }
  request.input = input;
  next();
};

module.exports = { validateQuery, validateBody };
