import { useAnnouncement } from '../../hooks/useAnnouncement';
import Notice from './Notice';

/** An announced, inline error; nothing without a `message`. A Sheet would hide a toast. */
const ErrorNotice = ({ message, action }) => {
  useAnnouncement(message);
  return message ? (
    <Notice icon="alert-circle" color="danger" message={message} action={action} />
  ) : null;
};

export default ErrorNotice;
