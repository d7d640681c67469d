import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';

import {
  getCriticalDirection,
  getFieldValues,
  MEASURE_KEYS,
  MEASURES,
  VITAL_FIELDS,
} from './measures.js';
import { listTimedReadings } from './vitalEntries.js';

const PADDING_RATIO = 0.3;
// A share of the plausible range, so that a small change does not fill the chart.
const MIN_PADDING_RATIO = 0.04;

function listAxisValues(fieldName, values) {
  // Most diastolic values are far below their only limit, which would flatten the line.
  if (fieldName === 'diastolic') return values;
  const thresholds = Object.values(VITAL_FIELDS[fieldName].critical).filter(Boolean);
  const nearestThreshold = minBy(thresholds, ({ limit }) =>
    Math.min(...values.map((value) => Math.abs(value - limit))),
  );
  return [...values, nearestThreshold.limit];
}

function createValueScale(fieldName, values) {
  const { plausible } = VITAL_FIELDS[fieldName];
  const axisValues = listAxisValues(fieldName, values);
  const max = Math.max(...axisValues);
  const span = max - Math.min(...axisValues);
  const padding = Math.max(
    span * PADDING_RATIO,
    (plausible.max - plausible.min) * MIN_PADDING_RATIO,
  );
  return (value) => clamp((max + padding - value) / (span + 2 * padding), 0, 1);
}

function createTimeScale(startTime, endTime) {
  const startMs = Date.parse(startTime);
  const durationMs = Date.parse(endTime) - startMs;
  return (time) => (durationMs === 0 ? 0.5 : (Date.parse(time) - startMs) / durationMs);
}

function buildSeries(fieldName, readings, scaleTime) {
  const samples = readings
    .map((reading) => ({ time: reading.recordedAt, value: getFieldValues(reading)[fieldName] }))
    .filter(({ value }) => value !== null);
  if (samples.length === 0) return null;

  const values = samples.map(({ value }) => value);
  const scaleValue = createValueScale(fieldName, values);
  const { low, high } = VITAL_FIELDS[fieldName].critical;
  const bands = [
    high && { top: 0, bottom: scaleValue(high.limit) },
    low && { top: scaleValue(low.limit), bottom: 1 },
  ].filter((band) => band && band.bottom > band.top);
  const points = samples.map(({ time, value }) => ({
    x: scaleTime(time),
    y: scaleValue(value),
    isCritical: getCriticalDirection(fieldName, value) !== null,
  }));
  return { fieldName, points, bands };
}

/**
 * Returns `{ startTime, endTime, trends }` for one or more `entries`, with a trend
 * `{ measure, readings, series }` for each measure. All series share the time axis; each has its
 * own value axis and critical `bands`. Coordinates run from 0 (left, top) to 1.
 */
export function buildTrends(entries) {
  const allReadings = listTimedReadings(entries);
  const startTime = allReadings[0].recordedAt;
  const endTime = allReadings.at(-1).recordedAt;
  const scaleTime = createTimeScale(startTime, endTime);
  const trends = MEASURE_KEYS.map((measure) => {
    const readings = allReadings.filter((reading) => reading.measure === measure);
    const series = Object.keys(MEASURES[measure].fields)
      .map((fieldName) => buildSeries(fieldName, readings, scaleTime))
      .filter(Boolean);
    return { measure, readings, series };
  });
  return { startTime, endTime, trends };
}
