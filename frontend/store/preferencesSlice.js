import { DEFAULT_LANGUAGE } from '@estruendo/common/languages';
import { createSlice } from '@reduxjs/toolkit';

export const THEMES = ['system', 'dark', 'light'];

// Preferences that describe the member, and so leave the phone with the account.
const ACCOUNT_PREFERENCES = {
  agendaFilters: {},
  hasAiConsent: false,
  lastDailyTriviaDate: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    theme: 'system',
    language: DEFAULT_LANGUAGE,
    isTriviaTimerExtended: false,
    hasSeenPushPrompt: false,
    ...ACCOUNT_PREFERENCES,
  },
  reducers: {
    setPreferences: (state, { payload }) => ({ ...state, ...payload }),
    resetAccountPreferences: (state) => ({ ...state, ...ACCOUNT_PREFERENCES }),
  },
});

export const { setPreferences, resetAccountPreferences } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
