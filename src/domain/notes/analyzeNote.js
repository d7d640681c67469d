import uniq from 'lodash/uniq.js';

import { detectUrgentFindings } from '../urgency/detectUrgentFindings.js';
import { formatReading, formatRejectedReading } from '../vitals/formatReading.js';
import { parseVitals } from '../vitals/parseVitals.js';

export const MAX_NOTE_LENGTH = 10_000;
export const MANUAL_URGENT_REASON = 'Marked urgent';

export function isNoteTooLong(text) {
  return text.trim().length > MAX_NOTE_LENGTH;
}

// A key holds no text position, so it stays valid while the surrounding text is edited.
function addReadingKeys(readings, excludedReadingKeys) {
  const occurrenceCounts = {};
  return readings.map((reading) => {
    const label = formatReading({ measure: reading.measure, value: reading.value }, 'C');
    occurrenceCounts[label] = (occurrenceCounts[label] ?? 0) + 1;
    const key = `${label} #${occurrenceCounts[label]}`;
    return { ...reading, key, isExcluded: excludedReadingKeys.includes(key) };
  });
}

/**
 * Returns what saving a note stores. `excludedReadingKeys` names the readings that the nurse left
 * out. `urgencyOverride` is the nurse's own mark (true) or unmark (false), or null for neither.
 */
export function analyzeNote({ text, excludedReadingKeys = [], urgencyOverride = null }) {
  const { readings, rejectedReadings } = parseVitals(text);
  const parsedReadings = addReadingKeys(readings, excludedReadingKeys);
  const criticalRanges = rejectedReadings.filter(({ isCritical }) => isCritical);
  const detectedReasons = uniq([
    ...detectUrgentFindings(text).map(({ reason }) => reason),
    ...criticalRanges.map(formatRejectedReading),
  ]);
  const isUrgent = urgencyOverride ?? detectedReasons.length > 0;
  return {
    parsedReadings,
    readings: parsedReadings.filter(({ isExcluded }) => !isExcluded),
    rejectedReadings,
    detectedReasons,
    isUrgent,
    urgentReason: isUrgent ? detectedReasons.join(', ') || MANUAL_URGENT_REASON : null,
  };
}

/**
 * Returns the `urgencyOverride` that inverts an analysed note's urgency. Removing a mark from a
 * note with no finding gives null, so that a finding typed later still flags it.
 */
export function getToggledUrgencyOverride({ isUrgent, detectedReasons }) {
  if (!isUrgent) return true;
  return detectedReasons.length > 0 ? false : null;
}
