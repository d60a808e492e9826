import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getSignInErrorMessage } from '../../utils/signIn';
import Notice from '../ui/Notice';

const SignInError = ({ error }) => {
  const message = error && getSignInErrorMessage(error);
  useAnnouncement(message);
  return error && <Notice icon="alert-circle-outline" color="danger" message={message} />;
};

export default SignInError;
