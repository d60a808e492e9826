const logger = require('firebase-functions/logger');
const { ApiError } = require('../utils/ApiError');

const refuseUnknownOperation = (request) => {
  throw new ApiError(404, 'notFound', `No operation answers ${request.method} ${request.path}`);
};

const sendError = (error, request, response, next) => {
  if (response.headersSent) {
    return next(error);
  }
  if (error instanceof ApiError) {
    const { status, code, message, fieldErrors } = error;
    return response.status(status).json({ error: { code, message, fieldErrors } });
  }
  logger.error('Operation failed', { operation: request.path, stack: error.stack });
  return response
    .status(500)
    .json({ error: { code: 'internal', message: 'Internal server error', fieldErrors: {} } });
};

module.exports = { refuseUnknownOperation, sendError };
