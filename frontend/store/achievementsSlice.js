import { createSlice } from '@reduxjs/toolkit';
import { setAccountId } from './sessionSlice';

export const achievementsSlice = createSlice({
  name: 'achievements',
  // `unseenKinds` are the earned achievements that the member has not been shown, oldest first.
  initialState: { unseenKinds: [], isBannerPaused: false },
  reducers: {
    addUnseenKinds: (state, { payload }) => ({
      ...state,
      unseenKinds: [...state.unseenKinds, ...payload],
    }),
    removeUnseenKind: (state, { payload }) => ({
      ...state,
      unseenKinds: state.unseenKinds.filter((kind) => kind !== payload),
    }),
    setIsBannerPaused: (state, { payload }) => ({ ...state, isBannerPaused: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(setAccountId, (state) => ({ ...state, unseenKinds: [] })),
  selectors: {
    selectBannerKind: (state) => (state.isBannerPaused ? undefined : state.unseenKinds[0]),
  },
});

export const { addUnseenKinds, removeUnseenKind, setIsBannerPaused } = achievementsSlice.actions;
export const { selectBannerKind } = achievementsSlice.selectors;
