const { GrpcStatus } = require('firebase-admin/firestore');
const logger = require('firebase-functions/logger');
const truncate = require('lodash/truncate');
const { TimeoutError } = require('p-timeout');
const { ApiError } = require('../utils/ApiError');
const { describeError } = require('../utils/redaction');

// Failures of Firestore and Firebase Authentication that a later retry can overcome.
const TRANSIENT_ERROR_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
  'app/network-error',
  'app/network-timeout',
];

const refuseUnknownOperation = ({ method, path }) => {
  throw new ApiError(404, 'notFound', `No operation answers ${method} ${truncate(path)}`);
};

const toServerError = (error) =>
  error instanceof TimeoutError || TRANSIENT_ERROR_CODES.includes(error.code)
    ? new ApiError(503, 'unavailable', 'A backend service did not respond; retry the request')
    : new ApiError(500, 'internal', 'Internal server error');

const sendError = (error, request, response, next) => {
  if (response.headersSent) {
    return next(error);
  }
  const isExpected = error instanceof ApiError;
  if (!isExpected) {
    logger.error('Operation failed', { operation: request.path, ...describeError(error) });
  }
  const { status, code, message, fieldErrors, retryAfterSeconds } = isExpected
    ? error
    : toServerError(error);
  if (retryAfterSeconds) {
    response.set('Retry-After', retryAfterSeconds);
  }
  return response.status(status).json({ error: { code, message, fieldErrors, retryAfterSeconds } });
};

module.exports = { refuseUnknownOperation, sendError };
