import i18n from '../locales';
import { selectPreferences, setPreferences } from '../store/preferencesSlice';
import { createStoredValue } from './storedValue';

/** Loads the stored preferences, then stores and applies each change. */
export const restorePreferences = async ({ store, storage, onStorageError }) => {
  const storedPreferences = createStoredValue(storage, 'preferences');
  store.dispatch(setPreferences(await storedPreferences.read()));
  let preferences = selectPreferences(store.getState());
  await i18n.changeLanguage(preferences.language);

  store.subscribe(() => {
    const previousPreferences = preferences;
    preferences = selectPreferences(store.getState());
    if (preferences !== previousPreferences) {
      storedPreferences.write(preferences).catch(onStorageError);
    }
    if (preferences.language !== previousPreferences.language) {
      i18n.changeLanguage(preferences.language);
    }
  });
};
