import { isAnyOf } from '@reduxjs/toolkit';

import { createPatientDataSlice } from './createPatientDataSlice.js';
import { medicationsSlice } from './medicationsSlice.js';
import { noteDeleted, noteSaved } from './notesSlice.js';
import { patientSaved } from './patientsSlice.js';
import { tasksSlice } from './tasksSlice.js';
import { vitalsSlice } from './vitalsSlice.js';

// The payload of each of these has a `patientId`.
const isEntityAction = isAnyOf(
  noteDeleted,
  ...[vitalsSlice, medicationsSlice, tasksSlice].flatMap(({ actions }) => Object.values(actions)),
);

function incrementRevision(state, patientId) {
  state[patientId] = (state[patientId] ?? 0) + 1;
}

/** Counts the changes to each patient's record. A report with an older count is out of date. */
export const recordRevisionsSlice = createPatientDataSlice({
  name: 'recordRevisions',
  reducers: {},
  extraReducers(builder) {
    builder.addCase(patientSaved, (state, { payload }) => incrementRevision(state, payload.id));
    builder.addCase(noteSaved, (state, { payload }) =>
      incrementRevision(state, payload.note.patientId),
    );
    builder.addMatcher(isEntityAction, (state, { payload }) =>
      incrementRevision(state, payload.patientId),
    );
  },
});
