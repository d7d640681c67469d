import { medicationSaved } from '../slices/medicationsSlice.js';

export function addMedication(patientId, details) {
  return (dispatch, getState, { createId }) => {
    dispatch(medicationSaved({ ...details, id: createId(), patientId }));
  };
}
