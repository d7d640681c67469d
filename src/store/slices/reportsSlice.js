import { createPatientDataSlice, upsertEntity } from './createPatientDataSlice.js';

export const reportsSlice = createPatientDataSlice({
  name: 'reports',
  reducers: {
    reportSaved(state, { payload: report }) {
      upsertEntity(state, report);
    },
  },
});

export const { reportSaved } = reportsSlice.actions;
