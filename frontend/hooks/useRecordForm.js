import { useState } from 'react';
import { pickChangedValues } from '../utils/editor/formChanges';
import { RECORD_FORMS } from '../utils/editor/recordForms';
import { CONFLICT_CODES, useSaveRecord } from './useEditorRecords';
import { useSchemaForm } from './useSchemaForm';
import { useServices } from './useServices';

/**
 * The form that updates `record`, or without one creates a record, with `id` if given. `values`
 * replace its initial values. After a save over a newer version, `conflict` is
 * `{ newerRecord, newerValues }`; both are null if the record was deleted. A successful save calls
 * `onSaved(outcome)` with `created` or `updated`.
 */
export const useRecordForm = ({ recordType, record: listedRecord, id, values }, onSaved) => {
  const { api, adapters } = useServices();
  const { mutateAsync: saveRecord } = useSaveRecord(recordType);
  const { schema, emptyValues, toValues, toInput, fieldNames } = RECORD_FORMS[recordType];
  // The id outlives a failed request, so a retried creation cannot make a second record.
  const [recordId] = useState(() => listedRecord?.id ?? id ?? adapters.device.createId());
  const [record, setRecord] = useState(listedRecord ?? null);
  const [conflict, setConflict] = useState(null);
  const storedValues = record ? toValues(record) : emptyValues;

  const loadConflict = async () => {
    try {
      const newerRecord = await api.call('getEditorRecord', { recordType, id: recordId });
      return { newerRecord, newerValues: pickChangedValues(storedValues, toValues(newerRecord)) };
    } catch (error) {
      if (error.code !== 'notFound') {
        throw error;
      }
      return { newerRecord: null, newerValues: null };
    }
  };

  const submitInput = async (input) => {
    try {
      await saveRecord(input);
    } catch (error) {
      if (CONFLICT_CODES.includes(error.code)) {
        setConflict(await loadConflict());
      }
      throw error;
    }
    onSaved(record ? 'updated' : 'created');
  };

  const form = useSchemaForm({
    schema,
    fieldNames,
    handledErrorCodes: CONFLICT_CODES,
    defaultValues: { ...storedValues, ...values },
    toInput: (formValues) => ({
      ...toInput(formValues, record),
      id: recordId,
      updatedAt: record?.updatedAt ?? null,
    }),
    onSubmit: submitInput,
  });

  const loadNewerRecord = (ownValues) => {
    const newerStoredValues = toValues(conflict.newerRecord);
    form.reset(newerStoredValues);
    form.reset({ ...newerStoredValues, ...ownValues }, { keepDefaultValues: true });
    setRecord(conflict.newerRecord);
    setConflict(null);
  };

  return {
    form,
    record,
    conflict,
    dismissConflict: () => setConflict(null),
    mergeChanges: () => loadNewerRecord(pickChangedValues(storedValues, form.getValues())),
    discardChanges: () => loadNewerRecord({}),
    detachRecord: () => {
      setRecord(null);
      setConflict(null);
    },
  };
};
