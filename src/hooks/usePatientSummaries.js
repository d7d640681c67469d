import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { sortPatients } from '../domain/patients/sortPatients.js';
import { listOpenTasks } from '../domain/tasks/listOpenTasks.js';
import { listUrgentFlags } from '../domain/urgency/listUrgentFlags.js';
import { selectPatientRecords } from '../store/selectors/patientSelectors.js';
import { selectTempUnit } from '../store/selectors/settingsSelectors.js';
import { useRecordTime } from './useRecordTime.js';

function summarizeRecord(record, options) {
  const urgentFlags = listUrgentFlags(record, options);
  return {
    patient: record.patient,
    urgentFlags,
    urgentCount: urgentFlags.length,
    openTaskCount: listOpenTasks(record.tasks).length,
  };
}

/** A shift's patients with their counts as of now or its end: urgent first, then by bed. */
export function usePatientSummaries(shiftId) {
  const records = useSelector((state) => selectPatientRecords(state, shiftId), shallowEqual);
  const now = useRecordTime(records[0]?.patient.id);
  const tempUnit = useSelector(selectTempUnit);
  return useMemo(
    () => sortPatients(records.map((record) => summarizeRecord(record, { now, tempUnit }))),
    [records, now, tempUnit],
  );
}
