import { createSlice } from '@reduxjs/toolkit';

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
