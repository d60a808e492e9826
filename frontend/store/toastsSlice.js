import { createSlice, nanoid } from '@reduxjs/toolkit';

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    // A toast is `{ message, tone }`, where `tone` is `success`, `error` or `info`.
    showToast: {
      prepare: (toast) => ({ payload: { id: nanoid(), ...toast } }),
      reducer: (toasts, { payload }) => [
        ...toasts.filter((toast) => toast.tone === 'error' && toast.message !== payload.message),
        payload,
      ],
    },
    dismissToast: (toasts, { payload }) => toasts.filter((toast) => toast.id !== payload),
  },
  selectors: {
    // A new toast replaces a confirmation, and waits behind an error.
    selectVisibleToast: (toasts) => toasts[0],
  },
});

export const { showToast, dismissToast } = toastsSlice.actions;
export const { selectVisibleToast } = toastsSlice.selectors;
