import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../store/toastsSlice';

export const useToast = () => {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      showSuccess: (message) => dispatch(showToast({ message, tone: 'success' })),
      showError: (message) => dispatch(showToast({ message, tone: 'error' })),
      showInfo: (message) => dispatch(showToast({ message, tone: 'info' })),
    }),
    [dispatch],
  );
};
