const TAB_NAMES = { medication: 'Meds', task: 'Tasks' };

/** Returns the `{ name, params }` of the patient's tab that lists a due item. */
export function getItemRoute({ patientId, kind }) {
  return { name: 'PatientDetail', params: { patientId, screen: TAB_NAMES[kind] } };
}
