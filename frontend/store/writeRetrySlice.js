import { createSlice } from '@reduxjs/toolkit';

/** True while the first pending write has failed and waits for another attempt. */
export const writeRetrySlice = createSlice({
  name: 'isRetryingWrite',
  initialState: false,
  reducers: {
    setIsRetryingWrite: (state, { payload }) => payload,
  },
});

export const { setIsRetryingWrite } = writeRetrySlice.actions;
export const selectIsRetryingWrite = writeRetrySlice.selectSlice;
