import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { hasLoggedEntries } from '../domain/sbar/hasLoggedEntries.js';
import { t } from '../i18n/index.js';
import { addOfflineReport, generateReport } from '../store/thunks/reportThunks.js';
import { usePatientRecord } from './usePatientRecord.js';
import { useToast } from './useToast.js';

/** Returns a function that requests a new report and opens the screen that will show it. */
export function useGenerateReport(patientId, { isOffline = false } = {}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const record = usePatientRecord(patientId);

  return () => {
    if (!hasLoggedEntries(record)) {
      showToast(t('reports.needsEntries'));
      return;
    }
    dispatch(isOffline ? addOfflineReport(patientId) : generateReport(patientId));
    navigation.navigate('Report', { patientId });
  };
}
