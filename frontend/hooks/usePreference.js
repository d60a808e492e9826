import { useDispatch, useSelector } from 'react-redux';
import { selectPreferences, setPreferences } from '../store/preferencesSlice';

/** Returns `[value, setValue]` for the stored preference `name`. */
export const usePreference = (name) => {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectPreferences(state)[name]);
  return [value, (nextValue) => dispatch(setPreferences({ [name]: nextValue }))];
};
