import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';

import { formatEventTime } from '../../time/formatTime.js';
import { sortNewestFirst } from '../../time/sortByTime.js';
import { formatReadings, formatRejectedReading } from '../../vitals/formatReading.js';
import { MEASURE_KEYS } from '../../vitals/measures.js';
import { getLatestReadings, listTimedReadings } from '../../vitals/vitalEntries.js';
import { formatEntryLine } from './entryLines.js';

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

/** Returns the lowest and the highest value of each measure that varied, as two lines or none. */
export function listVitalRangeLines(vitals, tempUnit) {
  const readingsByMeasure = groupBy(listTimedReadings(vitals), 'measure');
  const ranges = MEASURE_KEYS.map((measure) => ({
    lowest: minBy(readingsByMeasure[measure], getSortValue),
    highest: maxBy(readingsByMeasure[measure], getSortValue),
  })).filter(({ lowest, highest }) => lowest !== highest);
  if (ranges.length === 0) return [];
  const lowestReadings = ranges.map(({ lowest }) => lowest);
  const highestReadings = ranges.map(({ highest }) => highest);
  // Separate lines, since "BP 86/50 to 128/76" could be read as a recovery.
  return [
    `Lowest this shift: ${formatReadings(lowestReadings, tempUnit)}`,
    `Highest this shift: ${formatReadings(highestReadings, tempUnit)}`,
  ];
}
