import { createSlice } from '@reduxjs/toolkit';

export const savingSlice = createSlice({
  name: 'saving',
  initialState: { failed: false },
  reducers: {
    saveFinished(state, { payload: saved }) {
      state.failed = !saved;
    },
  },
  selectors: { selectSaveFailed: (state) => state.failed },
});

export const { saveFinished } = savingSlice.actions;
export const { selectSaveFailed } = savingSlice.selectors;

/** Writes every change now, and resolves with whether all of it reached the device. */
export const saveNow =
  () =>
  (_dispatch, _getState, { flush }) =>
    flush();

/** Replaces slices, `{ [name]: state }`, if the device can hold them all, and resolves with whether it did. */
export const replaceSaved =
  (states) =>
  (_dispatch, _getState, { replace }) =>
    replace(states);
