import { MANUAL_URGENT_REASON } from '../../domain/notes/analyzeNote.js';
import { MAX_NOTE_LENGTH } from '../../domain/notes/noteDraft.js';
import { formatRejectedReading } from '../../domain/vitals/formatReading.js';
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
