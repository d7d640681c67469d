import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_NOTE_DRAFT } from '../../domain/notes/noteDraft.js';
import { selectShiftRecords } from './shiftSelectors.js';

const EMPTY_ARRAY = [];

/** False for a deleted patient, and for one whose shift has ended. */
export const selectIsPatientEditable = (state, patientId) =>
  patientId in state.activeShift.patients;

function selectRecordsOfPatient(state, patientId) {
  const { records } = state.openedShift;
  return records && patientId in records.patients ? records : state.activeShift;
}

function createPatientDataSelector(sliceName, defaultValue) {
  return (state, patientId) =>
    selectRecordsOfPatient(state, patientId)[sliceName][patientId] ?? defaultValue;
}

export const selectPatient = createPatientDataSelector('patients');
export const selectNotes = createPatientDataSelector('notes', EMPTY_ARRAY);
export const selectVitals = createPatientDataSelector('vitals', EMPTY_ARRAY);
export const selectMedications = createPatientDataSelector('medications', EMPTY_ARRAY);
export const selectTasks = createPatientDataSelector('tasks', EMPTY_ARRAY);
export const selectReports = createPatientDataSelector('reports', EMPTY_ARRAY);
export const selectRecordRevision = createPatientDataSelector('recordRevisions');
export const selectNoteDraft = createPatientDataSelector('noteDrafts', EMPTY_NOTE_DRAFT);

export const selectPatientShift = (state, patientId) =>
  selectRecordsOfPatient(state, patientId).shift;

/** The same object until one of that patient's entities changes; undefined after deletion. */
export const selectPatientRecord = createSelector(
  [selectPatient, selectNotes, selectVitals, selectMedications, selectTasks],
  (patient, notes, vitals, medications, tasks) =>
    patient ? { patient, notes, vitals, medications, tasks } : undefined,
);

/** Defaults to the active shift. Returns a new array on each call: compare it with `shallowEqual`. */
export function selectPatientRecords(state, shiftId) {
  const records = shiftId ? selectShiftRecords(state, shiftId) : state.activeShift;
  return Object.keys(records?.patients ?? {}).map((id) => selectPatientRecord(state, id));
}
