import { createPatientDataSlice } from './createPatientDataSlice.js';

/** Each patient's pending or failed report request. Not persisted. */
export const reportRequestsSlice = createPatientDataSlice({
  name: 'reportRequests',
  reducers: {
    reportRequestStarted(state, { payload: { patientId, recordRevision } }) {
      state[patientId] = { status: 'pending', recordRevision };
    },
    reportRequestFailed(state, { payload: { patientId, errorCode } }) {
      state[patientId] = { status: 'failed', errorCode };
    },
    reportRequestCleared(state, { payload: patientId }) {
      delete state[patientId];
    },
  },
});

export const { reportRequestStarted, reportRequestFailed, reportRequestCleared } =
  reportRequestsSlice.actions;
