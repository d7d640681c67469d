import { createSelector } from '@reduxjs/toolkit';

const EMPTY_ARRAY = [];
const EMPTY_NOTE_DRAFT = { text: '' };

function createEntityArraySelector(sliceName) {
  return (state, patientId) => state.activeShift[sliceName][patientId] ?? EMPTY_ARRAY;
}

export const selectPatient = (state, patientId) => state.activeShift.patients[patientId];
export const selectNotes = createEntityArraySelector('notes');
export const selectVitals = createEntityArraySelector('vitals');
export const selectMedications = createEntityArraySelector('medications');
export const selectTasks = createEntityArraySelector('tasks');
export const selectReports = createEntityArraySelector('reports');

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
