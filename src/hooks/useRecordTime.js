import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectPatientShift } from '../store/selectors/patientSelectors.js';
import { useNow } from './useNow.js';

/** The time that counts and "overdue" refer to: now, or the end of the patient's shift. */
export function useRecordTime(patientId) {
  const now = useNow();
  const endedAt = useSelector((state) => selectPatientShift(state, patientId)?.endedAt);
  return useMemo(() => (endedAt ? new Date(endedAt) : now), [endedAt, now]);
}
