import { prepareAutoBatched } from '@reduxjs/toolkit';

import { createPatientDataSlice, upsertEntity } from './createPatientDataSlice.js';

export const reportsSlice = createPatientDataSlice({
  name: 'reports',
  reducers: {
    // Hand off saves a report for every patient, so these actions share one render a frame.
    reportSaved: {
      prepare: prepareAutoBatched(),
      reducer(state, { payload: report }) {
        upsertEntity(state, report);
      },
    },
    reportSectionEdited(state, { payload: { report, sectionKey, text } }) {
      upsertEntity(state, { ...report, [sectionKey]: text, edited: true });
    },
  },
});

export const { reportSaved, reportSectionEdited } = reportsSlice.actions;
