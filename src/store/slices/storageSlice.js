import { createAction, createSlice } from '@reduxjs/toolkit';

/** Returns every other slice to its initial state. Only `deleteAllData` dispatches it. */
export const allDataDeleted = createAction('storage/allDataDeleted');

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { loadStatus: 'idle', loadFailureReason: null, hasWriteFailure: false },
  reducers: {
    loadStarted(state) {
      state.loadStatus = 'loading';
    },
    loadSucceeded(state) {
      state.loadStatus = 'loaded';
      state.loadFailureReason = null;
    },
    loadFailed(state, { payload: reason }) {
      state.loadStatus = 'failed';
      state.loadFailureReason = reason;
    },
    writeFailureChanged(state, { payload: hasWriteFailure }) {
      state.hasWriteFailure = hasWriteFailure;
    },
  },
});

export const { loadStarted, loadSucceeded, loadFailed, writeFailureChanged } = storageSlice.actions;
