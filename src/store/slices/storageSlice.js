import { createAction, createSlice } from '@reduxjs/toolkit';

/** Returns every other slice to its initial state. Only `deleteAllData` dispatches it. */
export const allDataDeleted = createAction('storage/allDataDeleted');

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    loadStatus: 'idle',
    loadFailureReason: null,
    hasWriteFailure: false,
    hasShiftDeletionFailure: false,
  },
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
    shiftDeletionFailureChanged(state, { payload: hasShiftDeletionFailure }) {
      state.hasShiftDeletionFailure = hasShiftDeletionFailure;
    },
  },
});

export const {
  loadStarted,
  loadSucceeded,
  loadFailed,
  writeFailureChanged,
  shiftDeletionFailureChanged,
} = storageSlice.actions;
