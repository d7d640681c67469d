import { selectIsPatientEditable } from '../selectors/patientSelectors.js';
import { selectActiveShift } from '../selectors/shiftSelectors.js';
import { patientDeleted, patientSaved } from '../slices/patientsSlice.js';
import { deletePastPatient } from './pastShiftThunks.js';

/** Adds a patient to the active shift and returns them. */
export function addPatient(details) {
  return (dispatch, getState, { createId }) => {
    const patient = {
      ...details,
      id: createId(),
      shiftId: selectActiveShift(getState()).id,
      createdAt: new Date().toISOString(),
    };
    dispatch(patientSaved(patient));
    return patient;
  };
}

/** Deletes a patient of any shift, with all their records. Resolves to whether it succeeded. */
export function deletePatient(patient) {
  return async (dispatch, getState) => {
    if (!selectIsPatientEditable(getState(), patient.id)) {
      return dispatch(deletePastPatient(patient));
    }
    dispatch(patientDeleted(patient.id));
    return true;
  };
}
