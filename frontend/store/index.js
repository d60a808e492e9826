import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { achievementsSlice } from './achievementsSlice';
import { chatQuestionsSlice } from './chatQuestionsSlice';
import { pendingWritesSlice } from './pendingWritesSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { toastsSlice } from './toastsSlice';
import { writeRetrySlice } from './writeRetrySlice';

export const createStore = () =>
  configureStore({
    reducer: combineSlices(
      sessionSlice,
      preferencesSlice,
      pendingWritesSlice,
      toastsSlice,
      achievementsSlice,
      writeRetrySlice,
      chatQuestionsSlice,
    ),
  });
