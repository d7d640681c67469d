import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';

import { formatEventTime } from '../../time/formatTime.js';
import { sortNewestFirst } from '../../time/sortByTime.js';
import {
  formatReading,
  formatReadings,
  formatRejectedReading,
} from '../../vitals/formatReading.js';
import { MEASURE_KEYS, MEASURES } from '../../vitals/measures.js';
import { getLatestReadings } from '../../vitals/vitalEntries.js';
import { formatEntryLine } from './entryLines.js';
import { listTimedReadings } from './listTimedReadings.js';

export function formatLatestVitals(vitals, { now, tempUnit }) {
  const latestReadings = getLatestReadings(vitals);
  const readings = compact(MEASURE_KEYS.map((measure) => latestReadings[measure]));
  const groups = Object.entries(groupBy(readings, 'recordedAt')).map(([time, groupReadings]) => ({
    time,
    text: `${formatEventTime(time, now)} ${formatReadings(groupReadings, tempUnit)}`,
  }));
  const groupTexts = sortNewestFirst(groups, 'time').map(({ text }) => text);
  return `Latest vitals: ${groupTexts.join('; ') || 'not recorded'}`;
}

/** Returns a line for each entry with values that the parser rejected, oldest first. */
export function listUnverifiedLines(entries, now) {
  return entries
    .filter(({ rejectedReadings }) => rejectedReadings.length > 0)
    .map((entry) => {
      const valuesText = entry.rejectedReadings.map(formatRejectedReading).join(', ');
      return `Unverified: ${formatEntryLine(entry, valuesText, now)} (as written, not saved as vitals)`;
    })
    .reverse();
}

function getSortValue({ measure, value }) {
  return measure === 'bloodPressure' ? value.systolic : value;
}

function formatRange(readings, tempUnit) {
  const lowest = minBy(readings, getSortValue);
  const highest = maxBy(readings, getSortValue);
  if (lowest === highest) return null;
  const [lowestText, highestText] = [lowest, highest].map((reading) =>
    formatReading({ ...reading, oxygenSupport: null }, tempUnit),
  );
  return `${lowestText} to ${highestText.replace(`${MEASURES[highest.measure].label} `, '')}`;
}

/** Returns the lowest and highest value of each measure that varied, or null if none did. */
export function formatVitalRanges(vitals, tempUnit) {
  const readingsByMeasure = groupBy(listTimedReadings(vitals), 'measure');
  const ranges = compact(
    MEASURE_KEYS.map((measure) => formatRange(readingsByMeasure[measure], tempUnit)),
  );
  // The label states the order, so that "BP 86/50 to 128/76" is not read as a recovery.
  return ranges.length > 0 ? `Shift range low to high: ${ranges.join(', ')}` : null;
}
