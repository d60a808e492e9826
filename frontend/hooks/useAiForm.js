import { AI_REQUEST_SCHEMAS } from '@estruendo/common/schemas/ai';
import { useAiConsent } from './useAiConsent';
import { useAiRequest } from './useAiRequest';
import { useSchemaForm } from './useSchemaForm';
import { useAdapters } from './useServices';

/** A useSchemaForm form that asks for consent, sends a request of `kind` and calls `onResponse`. */
export const useAiForm = ({ kind, toInput, onResponse, ...formOptions }) => {
  const { device } = useAdapters();
  const consent = useAiConsent();
  const request = useAiRequest();
  const form = useSchemaForm({
    schema: AI_REQUEST_SCHEMAS[kind],
    toInput: (values) => ({ id: device.createId(), kind, ...toInput(values) }),
    onSubmit: (input) => consent.runWithConsent(() => request.sendRequest(input, onResponse)),
    ...formOptions,
  });
  return { ...form, consent, request };
};
