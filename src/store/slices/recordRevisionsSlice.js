import { isAnyOf } from '@reduxjs/toolkit';

import { createPatientDataSlice } from './createPatientDataSlice.js';
import { medicationsSlice } from './medicationsSlice.js';
import { noteDeleted, noteSaved } from './notesSlice.js';
import { patientSaved } from './patientsSlice.js';
import { taskDeleted, taskSaved } from './tasksSlice.js';
import { vitalsSlice } from './vitalsSlice.js';

// The payload of each of these has a `patientId`. Reordering tasks changes no reported fact.
const isEntityAction = isAnyOf(
  noteDeleted,
  taskSaved,
  taskDeleted,
  ...[vitalsSlice, medicationsSlice].flatMap(({ actions }) => Object.values(actions)),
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
