import { createPatientDataSlice, upsertEntity } from './createPatientDataSlice.js';

export const reportsSlice = createPatientDataSlice({
  name: 'reports',
  reducers: {
    reportSaved(state, { payload: report }) {
      upsertEntity(state, report);
    },
    reportSectionEdited(state, { payload: { report, sectionKey, text } }) {
      upsertEntity(state, { ...report, [sectionKey]: text, edited: true });
    },
  },
});

export const { reportSaved, reportSectionEdited } = reportsSlice.actions;
