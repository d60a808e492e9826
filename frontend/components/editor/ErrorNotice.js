import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';
import Notice from '../ui/Notice';

/** Shows `error` in place, for a sheet or a step in which a toast would be hidden or too brief. */
const ErrorNotice = ({ error, action }) => {
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  return error ? (
    <Notice icon="alert-circle" color="danger" message={message} action={action} />
  ) : null;
};

export default ErrorNotice;
