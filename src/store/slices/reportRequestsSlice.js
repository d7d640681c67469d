import { prepareAutoBatched } from '@reduxjs/toolkit';

import { createPatientDataSlice } from './createPatientDataSlice.js';

/** Each patient's pending or failed report request. Not persisted. */
export const reportRequestsSlice = createPatientDataSlice({
  name: 'reportRequests',
  reducers: {
    // Hand off starts and clears a request for every patient, so those actions share one render a frame.
    reportRequestStarted: {
      prepare: prepareAutoBatched(),
      reducer(state, { payload: { patientId, recordRevision } }) {
        state[patientId] = { status: 'pending', recordRevision };
      },
    },
    reportRequestFailed(state, { payload: { patientId, errorCode } }) {
      state[patientId] = { status: 'failed', errorCode };
    },
    reportRequestCleared: {
      prepare: prepareAutoBatched(),
      reducer(state, { payload: patientId }) {
        delete state[patientId];
      },
    },
  },
});

export const { reportRequestStarted, reportRequestFailed, reportRequestCleared } =
  reportRequestsSlice.actions;
