import { useTranslation } from 'react-i18next';
import ConflictSheet from '../../components/editor/ConflictSheet';
import BandFields from '../../components/editor/forms/BandFields';
import EventFields, { RescheduleFields } from '../../components/editor/forms/EventFields';
import QuoteFields from '../../components/editor/forms/QuoteFields';
import ReleaseAlertFields from '../../components/editor/forms/ReleaseAlertFields';
import TriviaQuestionFields from '../../components/editor/forms/TriviaQuestionFields';
import VideoFields from '../../components/editor/forms/VideoFields';
import FormScreen from '../../components/form/FormScreen';
import ConnectionNotice from '../../components/ui/ConnectionNotice';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';

const FIELD_COMPONENTS = {
  event: EventFields,
  band: BandFields,
  video: VideoFields,
  triviaQuestion: TriviaQuestionFields,
  quote: QuoteFields,
  releaseAlert: ReleaseAlertFields,
};

/** Takes the parameters of useRecordForm, and for an event `intent`: `reschedule` or `duplicate`. */
const EditorFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { recordType, intent } = route.params;
  const getText = (key) =>
    t([`editor.intents.${intent}.${key}`, `editor.types.${recordType}.${key}`]);
  const { form, record, ...conflictProps } = useRecordForm(route.params, (outcome) =>
    showSuccess(getText(outcome)),
  );
  const Fields =
    intent === 'reschedule' && record ? RescheduleFields : FIELD_COMPONENTS[recordType];

  return (
    <>
      <FormScreen
        form={form}
        title={getText(record ? 'edit' : 'new')}
        submitTitle={record ? t('editor.saveChanges') : getText('create')}
      >
        <ConnectionNotice message={t('editor.needsConnection')} />
        <Fields form={form} record={record} intent={intent} />
      </FormScreen>
      {conflictProps.conflict && <ConflictSheet record={record} {...conflictProps} />}
    </>
  );
};

export default EditorFormScreen;
