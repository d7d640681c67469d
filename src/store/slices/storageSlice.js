import { createAction, createSlice } from '@reduxjs/toolkit';

/** Returns every other slice to its initial state. */
export const allDataDeleted = createAction('storage/allDataDeleted');

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { loadStatus: 'idle' },
  reducers: {
    /** Payload: `loading`, `loaded` or `failed`. */
    loadStatusChanged(state, { payload: loadStatus }) {
      state.loadStatus = loadStatus;
    },
  },
});

export const { loadStatusChanged } = storageSlice.actions;
