import { useSelector } from 'react-redux';

import {
  selectIsPatientEditable,
  selectPatient,
  selectPatientRecord,
} from '../store/selectors/patientSelectors.js';

export function usePatient(patientId) {
  return useSelector((state) => selectPatient(state, patientId));
}

export function usePatientRecord(patientId) {
  return useSelector((state) => selectPatientRecord(state, patientId));
}

export function useIsPatientEditable(patientId) {
  return useSelector((state) => selectIsPatientEditable(state, patientId));
}
