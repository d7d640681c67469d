import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_NOTE_DRAFT } from '../../domain/notes/noteDraft.js';

const EMPTY_ARRAY = [];

function createEntityArraySelector(sliceName) {
  return (state, patientId) => state.activeShift[sliceName][patientId] ?? EMPTY_ARRAY;
}

export const selectPatient = (state, patientId) => state.activeShift.patients[patientId];
export const selectNotes = createEntityArraySelector('notes');
export const selectVitals = createEntityArraySelector('vitals');
export const selectMedications = createEntityArraySelector('medications');
export const selectTasks = createEntityArraySelector('tasks');
export const selectReports = createEntityArraySelector('reports');

/** False for a deleted patient, and for one whose shift has ended. */
export const selectIsPatientEditable = (state, patientId) =>
  patientId in state.activeShift.patients;

export const selectRecordRevision = (state, patientId) =>
  state.activeShift.recordRevisions[patientId];

export const selectNoteDraft = (state, patientId) =>
  state.activeShift.noteDrafts[patientId] ?? EMPTY_NOTE_DRAFT;

/** The same object until one of that patient's entities changes; undefined after deletion. */
export const selectPatientRecord = createSelector(
  [selectPatient, selectNotes, selectVitals, selectMedications, selectTasks],
  (patient, notes, vitals, medications, tasks) =>
    patient ? { patient, notes, vitals, medications, tasks } : undefined,
);

/** Returns a new array on each call: compare it with `shallowEqual`. */
export const selectPatientRecords = (state) =>
  Object.keys(state.activeShift.patients).map((id) => selectPatientRecord(state, id));
