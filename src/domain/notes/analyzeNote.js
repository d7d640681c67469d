import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';

import { detectUrgentFindings } from '../urgency/detectUrgentFindings.js';
import { formatReading, formatRejectedReading } from '../vitals/formatReading.js';
import { parseVitals } from '../vitals/parseVitals.js';

export const MAX_NOTE_LENGTH = 10_000;
export const MANUAL_URGENT_REASON = 'Marked urgent';

/** The fields of a note that the nurse edits. */
export const EMPTY_NOTE_DRAFT = {
  text: '',
  excludedReadingKeys: [],
  isMarkedUrgent: false,
  dismissedReasons: [],
};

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
 * Returns what saving a note stores, given the nurse's own choices: the readings left out, a
 * manual mark, and the reasons that an unmark dismissed. A different finding still flags the note.
 */
export function analyzeNote({
  text,
  excludedReadingKeys = [],
  isMarkedUrgent = false,
  dismissedReasons = [],
}) {
  const { readings, rejectedReadings } = parseVitals(text);
  const parsedReadings = addReadingKeys(readings, excludedReadingKeys);
  const criticalRanges = rejectedReadings.filter(({ isCritical }) => isCritical);
  const detectedReasons = uniq([
    ...detectUrgentFindings(text).map(({ reason }) => reason),
    ...criticalRanges.map(formatRejectedReading),
  ]);
  const activeReasons = difference(detectedReasons, dismissedReasons);
  const isUrgent = isMarkedUrgent || activeReasons.length > 0;
  return {
    parsedReadings,
    readings: parsedReadings.filter(({ isExcluded }) => !isExcluded),
    rejectedReadings,
    detectedReasons,
    isUrgent,
    urgentReason: isUrgent ? activeReasons.join(', ') || MANUAL_URGENT_REASON : null,
  };
}

/** Returns the changes to a note's fields that invert the urgency in its `analysis`. */
export function getUrgencyToggleChanges({ isUrgent, detectedReasons }) {
  return { isMarkedUrgent: !isUrgent, dismissedReasons: isUrgent ? detectedReasons : [] };
}
