import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { selectPatientRecords } from '../../src/store/selectors/patientSelectors.js';
import { medicationSaved } from '../../src/store/slices/medicationsSlice.js';
import { noteSaved } from '../../src/store/slices/notesSlice.js';
import { patientSaved } from '../../src/store/slices/patientsSlice.js';
import { taskSaved } from '../../src/store/slices/tasksSlice.js';
import { vitalEntrySaved } from '../../src/store/slices/vitalsSlice.js';
import { startShift } from '../../src/store/thunks/shiftThunks.js';
import { buildScenarioRecord, LAST_ENTRY_MINUTE, WARD_SCENARIOS } from './wardScenarios.js';

/**
 * Adds the demo patients, with their last entry in the half hour before `now`. Starts a shift if
 * none is active. Existing data is kept, and a patient whose bed is occupied is skipped.
 */
export function loadDemoWard(now) {
  return (dispatch, getState, { createId }) => {
    const startTime = roundToNearestMinutes(subMinutes(now, LAST_ENTRY_MINUTE), {
      nearestTo: 30,
      roundingMethod: 'floor',
    });
    const { id: shiftId } = dispatch(startShift({ startedAt: startTime.toISOString() }));
    const occupiedBeds = selectPatientRecords(getState()).map(({ patient }) =>
      patient.bed.toUpperCase(),
    );
    for (const scenario of WARD_SCENARIOS) {
      if (occupiedBeds.includes(scenario.patient.bed)) continue;
      dispatch(savePatientRecord(buildScenarioRecord(scenario, startTime, { shiftId, createId })));
    }
  };
}

function savePatientRecord({ patient, notes, vitals, medications, tasks }) {
  return (dispatch) => {
    dispatch(patientSaved(patient));
    for (const note of notes) {
      dispatch(noteSaved({ note, vitals: vitals.filter(({ noteId }) => noteId === note.id) }));
    }
    for (const entry of vitals.filter(({ noteId }) => !noteId)) dispatch(vitalEntrySaved(entry));
    for (const medication of medications) dispatch(medicationSaved(medication));
    for (const task of tasks) dispatch(taskSaved(task));
  };
}
