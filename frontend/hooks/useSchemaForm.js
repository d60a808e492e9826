import { findFieldErrors } from '@estruendo/common/validation';
import { set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';
import { useToast } from './useToast';

// react-hook-form's name for an error that belongs to no field.
const ROOT_NAME = 'root';

/** Returns the entry of `renderedNames` that shows an error at `path`, such as `genres.0`. */
const findErrorName = (path, fieldNames, renderedNames) => {
  const [inputName] = path.split('.');
  const candidateNames = [path, fieldNames[inputName] ?? inputName];
  return candidateNames.find((name) => renderedNames.includes(name)) ?? ROOT_NAME;
};

/**
 * Returns a react-hook-form form, plus `submit`, that checks `toInput(values)` against the
 * operation's own `schema` and then awaits `onSubmit(input)`. After a failure the typed values
 * stay. An error appears under its field, or else in a toast, unless its code is one of the
 * `handledErrorCodes` that the caller shows. `fieldNames` maps an input field to the form field
 * that shows its error, where they differ.
 */
export const useSchemaForm = ({
  schema,
  defaultValues,
  toInput = (values) => values,
  fieldNames = {},
  handledErrorCodes = [],
  onSubmit,
}) => {
  const { t } = useTranslation();
  const { showError } = useToast();

  const listFormErrors = (fieldErrors, renderedNames) =>
    Object.entries(fieldErrors ?? {}).map(([path, fieldError]) => ({
      name: findErrorName(path, fieldNames, renderedNames),
      type: fieldError.code,
      message: getFieldErrorMessage(fieldError),
    }));

  const validateValues = (values, _, { names: renderedNames }) => {
    // Validation trims in place, so it gets a copy.
    const input = structuredClone(toInput(values));
    const formErrors = listFormErrors(findFieldErrors(schema, input), renderedNames);
    const errors = {};
    formErrors.forEach(({ name, ...formError }) => set(errors, name, formError));
    return { values: { input, renderedNames }, errors };
  };
  const form = useForm({ defaultValues, resolver: validateValues });

  const showSubmitError = (error, renderedNames) => {
    const visibleErrors = listFormErrors(error.fieldErrors, renderedNames).filter(
      ({ name }) => name !== ROOT_NAME,
    );
    visibleErrors.forEach(({ name, ...formError }, index) =>
      form.setError(name, formError, { shouldFocus: index === 0 }),
    );
    // Without an error, the form would count the submission as successful.
    form.setError(ROOT_NAME, { type: error.code });
    if (visibleErrors.length === 0 && !handledErrorCodes.includes(error.code)) {
      showError(getErrorMessage(error));
    }
  };

  const submitInput = async ({ input, renderedNames }) => {
    try {
      await onSubmit(input);
    } catch (error) {
      showSubmitError(error, renderedNames);
    }
  };

  const showRootError = (errors) => {
    if (Object.keys(errors).every((name) => name === ROOT_NAME)) {
      showError(t('errors.invalidInput'));
    }
  };

  return { ...form, submit: form.handleSubmit(submitInput, showRootError) };
};
