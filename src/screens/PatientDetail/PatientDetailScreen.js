import { Screen } from '../../components/Screen.js';
import { usePatientRecord } from '../../hooks/usePatientRecord.js';
import { PatientHeader } from './PatientHeader.js';

/** The patient's header above `children`, the tab navigator. */
export function PatientDetailScreen({ patientId, children }) {
  const record = usePatientRecord(patientId);
  // A deleted patient's screen stays mounted until its closing transition ends.
  if (!record) return null;
  return (
    <Screen background="surface">
      <PatientHeader record={record} />
      {children}
    </Screen>
  );
}
