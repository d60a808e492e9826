import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { accountId: null },
  reducers: {
    setAccountId: (state, { payload }) => ({ accountId: payload }),
  },
  selectors: {
    selectAccountId: (state) => state.accountId,
  },
});

export const { setAccountId } = sessionSlice.actions;
export const { selectAccountId } = sessionSlice.selectors;
