import { buildObjectSchema } from '@estruendo/common/schemas/fields';
import { findFieldErrors } from '@estruendo/common/validation';
import { getFieldErrorMessage } from './errorMessages';

/**
 * Returns `validateText(text)` for a lone text field with `textSchema`. Its result has the `error`
 * message or null, and a `counter` such as "12/80", in code points as the schema counts them.
 */
export const createTextValidator = (textSchema) => {
  const schema = buildObjectSchema({ text: textSchema });
  return (text) => {
    const fieldErrors = findFieldErrors(schema, { text });
    return {
      error: fieldErrors && getFieldErrorMessage(fieldErrors.text),
      counter: `${[...text.trim()].length}/${textSchema.maxLength}`,
    };
  };
};
