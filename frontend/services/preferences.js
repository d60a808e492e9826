import { GENRES } from '@estruendo/common/genres';
import { LANGUAGES } from '@estruendo/common/languages';
import i18n from '../locales';
import { THEMES, selectPreferences, setPreferences } from '../store/preferencesSlice';
import { DATE_PERIODS } from '../utils/datePeriods';
import { createStoredValue } from './storedValue';

const isOptionalValueOf = (values, value) => !value || values.includes(value);

// An unknown value of one of these would break a screen at every launch.
const VALIDATORS = {
  theme: (theme) => THEMES.includes(theme),
  language: (language) => LANGUAGES.includes(language),
  agendaFilters: (filters) =>
    Boolean(filters) &&
    isOptionalValueOf(DATE_PERIODS, filters.period) &&
    isOptionalValueOf(GENRES, filters.genre),
};

const selectValidPreferences = (preferences) =>
  Object.fromEntries(
    Object.entries(preferences ?? {}).filter(([name, value]) => VALIDATORS[name]?.(value) ?? true),
  );

/** Loads the stored preferences, then stores and applies each change. */
export const restorePreferences = async ({ store, storage, onStorageError }) => {
  const storedPreferences = createStoredValue(storage, 'preferences');
  store.dispatch(setPreferences(selectValidPreferences(await storedPreferences.read())));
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
