import { useTranslation } from 'react-i18next';
import { useEventStatusChange } from '../../hooks/useEventStatusChange';
import { summarizeRecord } from '../../utils/editor/recordText';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Sheet from '../ui/Sheet';
import AudienceNote from './AudienceNote';

/** Confirms the status `action` on `event`, and says who will be notified. */
const EventStatusSheet = ({ event, action, onClose }) => {
  const { t } = useTranslation();
  const { changeStatus, isPending, error } = useEventStatusChange(event, action, onClose);
  return (
    <Sheet title={t(`editor.eventActions.${action}.question`)} onClose={onClose}>
      <AppText variant="title">{summarizeRecord('event', event).uniqueName}</AppText>
      <AppText color="textSecondary">{t(`editor.eventActions.${action}.message`)}</AppText>
      <AudienceNote
        text={t(event.status === 'past' ? 'editor.audience.past' : 'editor.audience.followers')}
      />
      <ErrorNotice message={error && getErrorMessage(error)} />
      <Button
        variant={action === 'cancel' ? 'danger' : 'primary'}
        title={t(`editor.eventActions.${action}.confirm`)}
        isLoading={isPending}
        onPress={changeStatus}
      />
      <Button variant="subtle" title={t('editor.keep')} onPress={onClose} />
    </Sheet>
  );
};

export default EventStatusSheet;
