import { useSelector } from 'react-redux';
import { selectAccountId } from '../store/sessionSlice';

/** Returns the signed-in account's id, or null for a guest. */
export const useAccountId = () => useSelector(selectAccountId);
