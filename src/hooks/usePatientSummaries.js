import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { sortPatients } from '../domain/patients/sortPatients.js';
import { listOpenTasks } from '../domain/tasks/listOpenTasks.js';
import { listUrgentFlags } from '../domain/urgency/listUrgentFlags.js';
import { selectPatientRecords } from '../store/selectors/patientSelectors.js';
import { useDisplayOptions } from './useDisplayOptions.js';

function summarizeRecord(record, options) {
  const urgentFlags = listUrgentFlags(record, options);
  return {
    patient: record.patient,
    firstUrgentFlag: urgentFlags[0],
    urgentCount: urgentFlags.length,
    openTaskCount: listOpenTasks(record.tasks).length,
  };
}

/** The shift's patients with their counts: urgent first, then by bed. */
export function usePatientSummaries() {
  const records = useSelector(selectPatientRecords, shallowEqual);
  const options = useDisplayOptions();
  return useMemo(
    () => sortPatients(records.map((record) => summarizeRecord(record, options))),
    [records, options],
  );
}
