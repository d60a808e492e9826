import { useNavigation } from '@react-navigation/native';
import { selectAccountId } from '../store/sessionSlice';
import { useServices } from './useServices';

/**
 * Returns `submitWrite({ operation, input, preview }, signInReason)`, which queues a member's
 * write. A guest goes to sign-in, reads `signInReason` there, and the write follows the sign-in.
 */
export const useSubmitWrite = () => {
  const { store, writeQueue } = useServices();
  const navigation = useNavigation();
  return (write, signInReason) => {
    if (selectAccountId(store.getState())) {
      writeQueue.enqueue(write);
    } else {
      navigation.navigate('SignIn', { reason: signInReason, write });
    }
  };
};
