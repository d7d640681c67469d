import { selectActiveShift } from '../selectors/shiftSelectors.js';
import { patientSaved } from '../slices/patientsSlice.js';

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
