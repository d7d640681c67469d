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

/** Deletes a patient of any shift, with all their records. Resolves to whether that is stored. */
export function deletePatient(patient) {
  return async (dispatch, getState, { commitActions }) => {
    if (!selectIsPatientEditable(getState(), patient.id)) {
      return dispatch(deletePastPatient(patient));
    }
    return commitActions({
      sliceKey: 'activeShift',
      actions: [patientDeleted(patient.id)],
      isApplicable: (state) => selectIsPatientEditable(state, patient.id),
    });
  };
}
