const FINAL_REFUSAL_STATUSES = [400, 403, 404, 409, 413];

/** A failed operation. `code` is the server's, or `offline` when no valid response arrived. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fieldErrors = {}, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.details = details;
  }
}

/** Returns whether the server would refuse the same request again. */
export const isFinalRefusal = (error) => FINAL_REFUSAL_STATUSES.includes(error.status);
