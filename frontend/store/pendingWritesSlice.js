import { createSlice } from '@reduxjs/toolkit';

export const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState: [],
  reducers: {
    setPendingWrites: (writes, { payload }) => payload,
    addPendingWrite: (writes, { payload }) => [...writes, payload],
    removePendingWrite: (writes, { payload }) => writes.filter((write) => write.id !== payload),
  },
});

export const { setPendingWrites, addPendingWrite, removePendingWrite } = pendingWritesSlice.actions;
export const selectPendingWrites = pendingWritesSlice.selectSlice;
