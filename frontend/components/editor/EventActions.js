import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getEditorStatus, listStatusActions } from '../../utils/editor/eventActions';
import { buildDuplicateValues, buildRescheduleValues } from '../../utils/editor/eventForm';
import Card from '../ui/Card';
import ActionRow from './ActionRow';
import DeleteRecordSheet from './DeleteRecordSheet';
import EventStatusSheet from './EventStatusSheet';

const ACTION_ICONS = {
  reschedule: { icon: 'calendar' },
  postpone: { icon: 'pause', color: 'warning' },
  cancel: { icon: 'close', color: 'danger' },
  resume: { icon: 'play', color: 'success' },
  restore: { icon: 'arrow-undo', color: 'success' },
  duplicate: { icon: 'copy' },
  delete: { icon: 'trash', color: 'danger' },
};

const EventActionRow = ({ action, onPress }) => {
  const { t } = useTranslation();
  return (
    <ActionRow
      {...ACTION_ICONS[action]}
      title={t(`editor.eventActions.${action}.title`)}
      detail={t(`editor.eventActions.${action}.detail`)}
      onPress={onPress}
    />
  );
};

const EventActions = ({ event }) => {
  const navigation = useNavigation();
  const [statusAction, setStatusAction] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);

  const openRescheduleForm = () =>
    navigation.navigate('EditorForm', {
      recordType: 'event',
      intent: 'reschedule',
      record: event,
      values: buildRescheduleValues(event),
    });

  // After the copy is published, the original's screen would be mistaken for the copy's.
  const openDuplicateForm = () =>
    navigation.replace('EditorForm', {
      recordType: 'event',
      intent: 'duplicate',
      values: buildDuplicateValues(event),
    });

  return (
    <>
      {getEditorStatus(event) !== 'past' && (
        <Card isList>
          <EventActionRow action="reschedule" onPress={openRescheduleForm} />
          {listStatusActions(event).map((action) => (
            <EventActionRow key={action} action={action} onPress={() => setStatusAction(action)} />
          ))}
        </Card>
      )}
      <Card isList>
        <EventActionRow action="duplicate" onPress={openDuplicateForm} />
        <EventActionRow action="delete" onPress={() => setIsDeleting(true)} />
      </Card>
      {statusAction && (
        <EventStatusSheet
          event={event}
          action={statusAction}
          onClose={() => setStatusAction(null)}
        />
      )}
      {isDeleting && (
        <DeleteRecordSheet
          recordType="event"
          record={event}
          onDeleted={navigation.goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
};

export default EventActions;
