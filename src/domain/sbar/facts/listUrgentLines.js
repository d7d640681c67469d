import { isSameMinute } from 'date-fns/isSameMinute';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import upperFirst from 'lodash/upperFirst.js';

import { formatEventTime } from '../../time/formatTime.js';
import { sortNewestFirst } from '../../time/sortByTime.js';
import { formatReading, formatReadingValue } from '../../vitals/formatReading.js';
import {
  getCriticalDirection,
  getFieldValues,
  isCriticalReading,
  MEASURES,
} from '../../vitals/measures.js';
import { listTimedReadings } from '../../vitals/vitalEntries.js';
import { URGENT_PREFIX } from '../sections.js';
import { formatEntryLine } from './entryLines.js';
import { listRecurringMeasures } from './listReportEntries.js';

function formatTimedReading(reading, { now, tempUnit }) {
  return `${formatReading(reading, tempUnit)} at ${formatEventTime(reading.recordedAt, now)}`;
}

// False for a value in words or in the other temperature unit.
function isValueInText(reading, { text, parsedReadings }, tempUnit) {
  const valueText = formatReadingValue(reading, tempUnit);
  return parsedReadings.some(
    ({ measure, startIndex, endIndex }) =>
      measure === reading.measure && text.slice(startIndex, endIndex).includes(valueText),
  );
}

function buildEntryItem(entry, options) {
  const { now, tempUnit } = options;
  const readingTexts = entry.urgentReadings.map((reading) => {
    if (!isSameMinute(reading.recordedAt, entry.time)) return formatTimedReading(reading, options);
    return isValueInText(reading, entry, tempUnit) ? null : formatReading(reading, tempUnit);
  });
  const text = compact([compact(readingTexts).join(', '), entry.urgentQuote]).join('. Note: ');
  return { time: entry.time, text: formatEntryLine(entry, text, now) };
}

// A measure has several worst readings when it was critical in both directions or in both fields.
function listWorstReadings(measure, readings) {
  const worstReadings = Object.keys(MEASURES[measure].fields).flatMap((fieldName) => {
    function getValue(reading) {
      return getFieldValues(reading)[fieldName];
    }
    const { low, high } = groupBy(readings, (reading) =>
      getCriticalDirection(fieldName, getValue(reading)),
    );
    return [minBy(low, getValue), maxBy(high, getValue)];
  });
  return uniq(compact(worstReadings));
}

function buildRecurringItem(measure, vitals, options) {
  const readingsNewestFirst = listTimedReadings(vitals)
    .filter((reading) => reading.measure === measure)
    .reverse();
  const [latestReading] = readingsNewestFirst;
  const criticalReadings = readingsNewestFirst.filter(isCriticalReading);
  const worstReadings = listWorstReadings(measure, criticalReadings);
  const readingTexts = uniq([...worstReadings, latestReading]).map((reading) => {
    const labels = compact([
      worstReadings.includes(reading) && 'worst',
      reading === latestReading && 'latest',
    ]);
    return `${labels.join(' and ')} ${formatTimedReading(reading, options)}`;
  });
  const time = criticalReadings[0].recordedAt;
  const summary = `${MEASURES[measure].label} repeatedly critical. ${upperFirst(readingTexts.join('; '))}`;
  return { time, text: formatEntryLine({ time }, summary, options.now) };
}

/** Returns the urgent lines of the shift, newest first. `entries` is from `listReportEntries`. */
export function listUrgentLines(entries, vitals, options) {
  const items = [
    ...listRecurringMeasures(entries).map((measure) =>
      buildRecurringItem(measure, vitals, options),
    ),
    ...entries
      .filter(({ urgentQuote }) => urgentQuote !== null)
      .map((entry) => buildEntryItem(entry, options)),
  ];
  // sortNewestFirst reverses items of equal time.
  return sortNewestFirst(items.reverse(), 'time').map(({ text }) => `${URGENT_PREFIX} ${text}`);
}
