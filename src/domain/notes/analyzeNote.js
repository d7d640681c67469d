import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';

import { listUrgentFindings } from '../urgency/detectUrgentFindings.js';
import { formatReading, formatRejectedReading } from '../vitals/formatReading.js';
import { isCriticalReading } from '../vitals/measures.js';
import { annotateNote } from '../vitals/parser/annotateNote.js';
import { findReadings } from '../vitals/parseVitals.js';

export const MANUAL_URGENT_REASON = 'Marked urgent';

// A key holds no text position, so it stays valid while the surrounding text is edited.
function addReadingKeys(readings, excludedReadingKeys) {
  const occurrenceCounts = new Map();
  return readings.map((reading) => {
    const label = formatReading({ measure: reading.measure, value: reading.value }, 'C');
    occurrenceCounts.set(label, (occurrenceCounts.get(label) ?? 0) + 1);
    const key = `${label} #${occurrenceCounts.get(label)}`;
    return { key, isExcluded: excludedReadingKeys.includes(key), ...reading };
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
  isDraft = false,
}) {
  const annotation = annotateNote(text);
  const { readings, rejectedReadings } = findReadings(annotation);
  const parsedReadings = addReadingKeys(readings, excludedReadingKeys);
  const criticalRejections = rejectedReadings.filter(({ isCritical }) => isCritical);
  const includedReadings = parsedReadings.filter(({ isExcluded }) => !isExcluded);
  // An unconfirmed voice note has no vitals entries yet, so its critical readings flag the note.
  const unconfirmedReadings = isDraft ? includedReadings.filter(isCriticalReading) : [];
  const detectedReasons = uniq([
    ...listUrgentFindings(annotation).map(({ reason }) => reason),
    ...criticalRejections.map(formatRejectedReading),
    ...unconfirmedReadings.map((reading) =>
      formatReading(reading, reading.enteredTempF ? 'F' : 'C'),
    ),
  ]);
  const activeReasons = difference(detectedReasons, dismissedReasons);
  const isUrgent = isMarkedUrgent || activeReasons.length > 0;
  return {
    parsedReadings,
    readings: includedReadings,
    rejectedReadings,
    detectedReasons,
    activeReasons,
    isUrgent,
    urgentReason: isUrgent ? activeReasons.join(', ') || MANUAL_URGENT_REASON : null,
  };
}

/** Returns the changes to a note's fields that invert the urgency in its `analysis`. */
export function getUrgencyToggleChanges({ isUrgent, detectedReasons }) {
  return { isMarkedUrgent: !isUrgent, dismissedReasons: isUrgent ? detectedReasons : [] };
}
