const { idSchema } = require('@estruendo/common/schemas/fields');
const { findFieldErrors } = require('@estruendo/common/validation');
const attempt = require('lodash/attempt');
const { createFieldError } = require('./ApiError');

/** `values` are the string sort values of a page's last record, followed by its id. */
const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** Returns the `valueCount` values of `cursor`, or throws a 400 that names the field. */
const decodeCursor = (cursor, valueCount) => {
  const values = attempt(JSON.parse, Buffer.from(cursor, 'base64url').toString());
  const isValid =
    Array.isArray(values) &&
    values.length === valueCount &&
    values.every((value) => typeof value === 'string' && value.isWellFormed()) &&
    !findFieldErrors(idSchema, values.at(-1));
  if (!isValid) {
    throw createFieldError('cursor', 'invalid', 'must be the nextCursor of the previous page');
  }
  return values;
};

module.exports = { encodeCursor, decodeCursor };
