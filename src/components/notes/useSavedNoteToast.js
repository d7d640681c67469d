import { useSelector } from 'react-redux';

import { formatReadings, formatRejectedReading } from '../../domain/vitals/formatReading.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';
import { typesetVitals } from '../displayText.js';
import { playHaptic } from '../playHaptic.js';

function formatSavedMessage({ readings, rejectedReadings, isUrgent }, tempUnit) {
  let message = t(isUrgent ? 'notes.savedUrgent' : 'notes.saved');
  if (readings.length > 0) {
    message = t('notes.withVitals', { message, vitals: formatReadings(readings, tempUnit) });
  }
  if (rejectedReadings.length > 0) {
    const values = rejectedReadings.map(formatRejectedReading).join(', ');
    message = t('notes.withRejected', { message, values });
  }
  return typesetVitals(message);
}

/** Returns `showSavedToast(analysis, { onUndo })`, which says "Saved note + Temp 39.0 °C". */
export function useSavedNoteToast() {
  const showToast = useToast();
  const tempUnit = useSelector(selectTempUnit);
  return (analysis, toastOptions) => {
    playHaptic();
    showToast(formatSavedMessage(analysis, tempUnit), toastOptions);
  };
}
