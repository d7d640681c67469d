import { MANUAL_URGENT_REASON, MAX_NOTE_LENGTH } from '../../domain/notes/analyzeNote.js';
import { formatReadings, formatRejectedReading } from '../../domain/vitals/formatReading.js';
import { isCriticalReading } from '../../domain/vitals/measures.js';
import { t } from '../../i18n/index.js';
import { typesetVitals, formatDisplayReading } from '../displayText.js';

/** Chip props for a reading. `timeText` is given when the reading has a time of its own. */
export function getReadingChipProps(reading, { tempUnit, timeText }) {
  const readingText = formatDisplayReading(reading, tempUnit);
  const label = timeText
    ? t('notes.readingAt', { reading: readingText, time: timeText })
    : readingText;
  return isCriticalReading(reading)
    ? { label, tone: 'urgent', icon: 'alert' }
    : { label, tone: 'action' };
}

export function getRejectedChipProps(rejectedReading) {
  const value = typesetVitals(formatRejectedReading(rejectedReading));
  const label = t(`notes.rejected.${rejectedReading.reason}`, { value });
  return {
    label,
    tone: 'warning',
    icon: rejectedReading.isCritical ? 'alert' : 'help-circle-outline',
  };
}

export function formatUrgentLabel(urgentReason) {
  if (urgentReason === MANUAL_URGENT_REASON) return urgentReason;
  return t('notes.urgentNote', { reason: typesetVitals(urgentReason) });
}

export function formatTooLongMessage(text) {
  return t('notes.tooLong', { excessLength: text.trim().length - MAX_NOTE_LENGTH });
}

/** Returns the toast for a saved note: "Saved note + Temp 39.0 °C". */
export function formatSavedMessage({ readings, rejectedReadings, isUrgent }, tempUnit) {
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
