import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { buildVitalValues, getEntryReadings } from '../../src/domain/vitals/vitalEntries.js';
import { selectPatientRecords } from '../../src/store/selectors/patientSelectors.js';
import { medicationSaved } from '../../src/store/slices/medicationsSlice.js';
import { taskSaved } from '../../src/store/slices/tasksSlice.js';
import { vitalEntrySaved } from '../../src/store/slices/vitalsSlice.js';
import { addNote } from '../../src/store/thunks/noteThunks.js';
import { addPatient } from '../../src/store/thunks/patientThunks.js';
import { startShift } from '../../src/store/thunks/shiftThunks.js';
// Fictional, model-written patients. Each time is in minutes from the start of the shift.
import scenarios from './wardScenarios.json';

const LAST_ENTRY_MINUTE = Math.max(
  ...scenarios.flatMap(({ notes, vitals }) => [...notes, ...vitals]).map(({ minute }) => minute),
);

/**
 * Adds the demo patients, with their last entry in the half hour before `now`. Starts a shift if
 * none is active. Existing data is kept, and a patient whose bed is occupied is skipped.
 */
export function loadDemoWard(now) {
  return (dispatch, getState) => {
    const startTime = roundToNearestMinutes(subMinutes(now, LAST_ENTRY_MINUTE), {
      nearestTo: 30,
      roundingMethod: 'floor',
    });
    dispatch(startShift({ startedAt: startTime.toISOString() }));

    const occupiedBeds = selectPatientRecords(getState()).map(({ patient }) =>
      patient.bed.toUpperCase(),
    );
    for (const scenario of scenarios) {
      if (!occupiedBeds.includes(scenario.patient.bed)) dispatch(addScenario(scenario, startTime));
    }
  };
}

function addScenario({ patient, notes, vitals, medications, tasks }, startTime) {
  return (dispatch, getState, { createId }) => {
    const { admitDaysAgo, ...details } = patient;
    const admitDate = format(subDays(startTime, admitDaysAgo), 'yyyy-MM-dd');
    const { id: patientId } = dispatch(addPatient({ ...details, admitDate }));

    function getTimestamp(minute) {
      return minute === null ? null : addMinutes(startTime, minute).toISOString();
    }

    for (const { minute, ...note } of notes) {
      const createdAt = getTimestamp(minute);
      dispatch(addNote({ ...note, patientId, createdAt, updatedAt: createdAt }));
    }
    for (const { minute, ...values } of vitals) {
      dispatch(
        vitalEntrySaved({
          ...buildVitalValues(getEntryReadings(values)),
          id: createId(),
          patientId,
          noteId: null,
          recordedAt: getTimestamp(minute),
        }),
      );
    }
    for (const { lastGivenMinute, nextDueMinute, ...medication } of medications) {
      dispatch(
        medicationSaved({
          ...medication,
          id: createId(),
          patientId,
          lastGivenAt: getTimestamp(lastGivenMinute),
          nextDueAt: getTimestamp(nextDueMinute),
        }),
      );
    }
    for (const [sortIndex, { dueMinute, ...task }] of tasks.entries()) {
      const completedMinute = Math.min(dueMinute ?? Infinity, LAST_ENTRY_MINUTE);
      dispatch(
        taskSaved({
          ...task,
          id: createId(),
          patientId,
          sortIndex,
          dueAt: getTimestamp(dueMinute),
          completedAt: task.completed ? getTimestamp(completedMinute) : null,
        }),
      );
    }
  };
}
