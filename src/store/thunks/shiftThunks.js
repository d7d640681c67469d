import { carryOverRecord } from '../../domain/shifts/carryOverRecord.js';
import { buildDefaultShiftLabel } from '../../domain/shifts/shiftLabel.js';
import { selectActiveShift } from '../selectors/shiftSelectors.js';
import { medicationSaved } from '../slices/medicationsSlice.js';
import { pastShiftsDeleted } from '../slices/pastShiftsSlice.js';
import { patientSaved } from '../slices/patientsSlice.js';
import { activeShiftCleared, shiftStarted } from '../slices/shiftSlice.js';
import { taskSaved } from '../slices/tasksSlice.js';

function addCarriedRecord(record, shiftId) {
  return (dispatch, getState, { createId }) => {
    const { patient, medications, tasks } = carryOverRecord(record, {
      shiftId,
      now: new Date(),
      createId,
    });
    dispatch(patientSaved(patient));
    medications.forEach((medication) => dispatch(medicationSaved(medication)));
    tasks.forEach((task) => dispatch(taskSaved(task)));
  };
}

/** Returns the active shift, which is new only if none was active. `startedAt` is an ISO string. */
export function startShift({ label = '', startedAt, carriedRecords = [] }) {
  return (dispatch, getState, { createId }) => {
    const activeShift = selectActiveShift(getState());
    if (activeShift) return activeShift;

    const shift = {
      id: createId(),
      label: label.trim() || buildDefaultShiftLabel(startedAt),
      startedAt,
      endedAt: null,
      status: 'active',
    };
    dispatch(shiftStarted({ shift }));
    carriedRecords.forEach((record) => dispatch(addCarriedRecord(record, shift.id)));
    return shift;
  };
}

function deleteActiveShift(shiftId) {
  return (dispatch, getState, { commitActions }) =>
    commitActions({
      sliceKey: 'activeShift',
      actions: [activeShiftCleared()],
      isApplicable: (state) => selectActiveShift(state)?.id === shiftId,
    });
}

function deletePastShift(shiftId) {
  return (dispatch, getState, { commitActions }) =>
    commitActions({ sliceKey: 'pastShifts', actions: [pastShiftsDeleted([shiftId])] });
}

/** Resolves to whether the deletion is stored. Otherwise the shift is unchanged. */
export function deleteShift({ id, status }) {
  return status === 'active' ? deleteActiveShift(id) : deletePastShift(id);
}
