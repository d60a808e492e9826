import { findFieldErrors } from '@estruendo/common/validation';
import { get, set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';
import { useToast } from './useToast';

const toFormError = (fieldError) => ({
  type: fieldError.code,
  message: getFieldErrorMessage(fieldError),
});

/**
 * Returns a react-hook-form form, plus `submit`, that checks `toInput(values)` against the
 * operation's own `schema` and then awaits `onSubmit(input)`. If that rejects, the server's field
 * errors appear under their fields and the typed values stay. `fieldNames` maps an input field to
 * the form field that shows its error, where they differ.
 */
export const useSchemaForm = ({
  schema,
  defaultValues,
  toInput = (values) => values,
  fieldNames = {},
  onSubmit,
}) => {
  const { t } = useTranslation();
  const { showError } = useToast();
  const getFieldName = (path) => fieldNames[path] ?? path;

  const resolver = (values) => {
    // Validation trims in place, so it gets a copy.
    const input = structuredClone(toInput(values));
    const errors = {};
    for (const [path, fieldError] of Object.entries(findFieldErrors(schema, input) ?? {})) {
      set(errors, getFieldName(path), toFormError(fieldError));
    }
    return { values: input, errors };
  };
  const form = useForm({ defaultValues, resolver });

  const submitInput = async (input) => {
    try {
      await onSubmit(input);
    } catch (error) {
      for (const [path, fieldError] of Object.entries(error.fieldErrors ?? {})) {
        if (get(form.getValues(), getFieldName(path)) !== undefined) {
          form.setError(getFieldName(path), toFormError(fieldError), { shouldFocus: true });
        }
      }
      form.setError('root', { type: error.code });
      showError(getErrorMessage(error));
    }
  };

  return {
    ...form,
    submit: form.handleSubmit(submitInput, () => showError(t('errors.invalidInput'))),
  };
};
