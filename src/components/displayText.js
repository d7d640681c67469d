import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDose } from '../domain/medications/formatDose.js';
import { formatClockTime, formatEventTime } from '../domain/time/formatTime.js';
import { formatReading } from '../domain/vitals/formatReading.js';
import { MEASURES } from '../domain/vitals/measures.js';
import { t } from '../i18n/index.js';

const VITAL_SPACING_PATTERN = /(?:BP|HR|Temp|SpO2|RR|Pain) \d| °/g;
const DOSE_SPACING_PATTERN = /\d (?:g|mg|mcg|L|mL|mEq|mmol|units?)\b/gi;

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a value on one line with its label and unit. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00A0');
}

export function formatPatientTitle({ bed, alias }) {
  return t('patients.title', { bed, alias });
}

/** Returns "Bed 2 · R.M. · 06:15" for a note or vital entry at `time`. */
export function formatEntrySubtitle(patient, time, now) {
  return joinParts(formatPatientTitle(patient), formatEventTime(time, now));
}

/** Returns "67 M", leaving out what is unknown. */
export function formatAgeAndSex({ age, sex }) {
  if (sex === 'unknown') return age === null ? '' : t('patients.ageInYears', { age });
  return age === null ? sex : `${age} ${sex}`;
}

export function formatShiftCounts({ patientCount, urgentCount }) {
  return joinParts(
    t('patients.patientCount', { count: patientCount }),
    urgentCount > 0 && t('patients.urgentCount', { count: urgentCount }),
  );
}

/** Keeps each value beside its label and unit, and adds the subscript. Not for copied text. */
export function typesetVitals(text) {
  return text.replace(VITAL_SPACING_PATTERN, preventLineBreaks).replaceAll('SpO2', 'SpO₂');
}

/** Keeps each amount beside its unit. Not for copied text. */
export function typesetDoses(text) {
  return text.replace(DOSE_SPACING_PATTERN, preventLineBreaks);
}

export function getMeasureLabel(measure) {
  return typesetVitals(MEASURES[measure].label);
}

export function getMeasureUnit(measure, tempUnit) {
  return measure === 'tempC' ? `°${tempUnit}` : MEASURES[measure].unit;
}

/** Returns a reading with its time, for screen readers. */
export function formatTimedReading(reading, { now, tempUnit }) {
  return t('notes.readingAt', {
    reading: formatReading(reading, tempUnit),
    time: formatEventTime(reading.recordedAt, now),
  });
}

export function formatDisplayReading(reading, tempUnit) {
  return typesetVitals(formatReading(reading, tempUnit));
}

/** For narrow columns: the clock time, with the date on a second line when it is not today. */
export function formatCompactTime(time, now) {
  const clockTime = formatClockTime(time);
  return isSameDay(time, now) ? clockTime : `${clockTime}\n${format(time, 'MMM d')}`;
}

/** Returns "2 g · IV · every 8 hours". */
export function formatDosage({ dose, route, frequency }) {
  return joinParts(typesetDoses(formatDose(dose)), route, frequency);
}
