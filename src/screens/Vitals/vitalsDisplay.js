import uniq from 'lodash/uniq.js';

import { formatTimedReading } from '../../components/displayText.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { formatReading } from '../../domain/vitals/formatReading.js';
import {
  getCriticalDirection,
  getFieldValues,
  isCriticalReading,
  MEASURES,
} from '../../domain/vitals/measures.js';
import { getEntryReadings } from '../../domain/vitals/vitalEntries.js';
import { t } from '../../i18n/index.js';

/** Returns the distinct critical directions of a reading's fields; empty when it is not critical. */
export function listCriticalDirections(reading) {
  const directions = Object.entries(getFieldValues(reading)).map(([fieldName, value]) =>
    getCriticalDirection(fieldName, value),
  );
  return uniq(directions.filter(Boolean));
}

function appendCriticalLabels(text, reading) {
  const labels = listCriticalDirections(reading).map((direction) =>
    t(`vitals.critical.${direction}`),
  );
  return [text, ...labels].join(', ');
}

function describeTimedReading(reading, options) {
  return appendCriticalLabels(formatTimedReading(reading, options), reading);
}

/** Returns the screen-reader label of a table row. */
export function describeEntry(entry, { now, tempUnit }) {
  const readingTexts = getEntryReadings(entry).map((reading) =>
    appendCriticalLabels(formatReading(reading, tempUnit), reading),
  );
  return [formatEventTime(entry.recordedAt, now), ...readingTexts].join('. ');
}

/** Returns the screen-reader summary of a trend. */
export function describeTrend({ measure, readings }, options) {
  const { label } = MEASURES[measure];
  if (readings.length === 0) return t('vitals.summary.empty', { label });
  const latestText = t('vitals.summary.latest', {
    label,
    reading: describeTimedReading(readings.at(-1), options),
  });
  if (readings.length === 1) return latestText;
  return [
    latestText,
    t('vitals.summary.first', {
      count: readings.length,
      reading: describeTimedReading(readings[0], options),
    }),
    t('vitals.summary.criticalCount', { count: readings.filter(isCriticalReading).length }),
  ].join('. ');
}
