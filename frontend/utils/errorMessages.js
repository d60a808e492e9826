import i18n from '../locales';

/** Returns the text for any error's `code`, or a general one for a code without its own. */
export const getErrorMessage = (error) => i18n.t([`errors.${error.code}`, 'errors.internal']);

export const getRefusedWriteMessage = (error) =>
  i18n.t([`refusedWrites.${error.code}`, `errors.${error.code}`, 'errors.internal']);

/** `fieldError` is `{ code, limit? }`, from the server or from the same schema on the phone. */
export const getFieldErrorMessage = ({ code, limit }) =>
  i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid'], { limit });
