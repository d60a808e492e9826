const MAX_REPORTED_FIELD_COUNT = 30;
const MAX_REPORTED_FIELD_LENGTH = 100;

/** A refusal that reaches the client. The app translates `code` and each field error's code. */
class ApiError extends Error {
  constructor(status, code, message, fieldErrors = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** `fieldErrors` is `{ [fieldPath]: { code, message, limit? } }`. */
const createInputError = (fieldErrors) => {
  const entries = Object.entries(fieldErrors)
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map(([field, error]) => [field.slice(0, MAX_REPORTED_FIELD_LENGTH), error]);
  const message = entries.map(([field, error]) => `${field}: ${error.message}`).join('; ');
  return new ApiError(400, 'invalidInput', message, Object.fromEntries(entries));
};

const createFieldError = (field, code, message) => createInputError({ [field]: { code, message } });

const createNotFoundError = (recordType, id) =>
  new ApiError(404, 'notFound', `No ${recordType} has id ${id}`);

module.exports = { ApiError, createInputError, createFieldError, createNotFoundError };
