import isNil from 'lodash/isNil.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';

import { sortOldestFirst } from '../time/sortByTime.js';
import { formatReading, formatReadings } from './formatReading.js';
import {
  getFieldValues,
  isCriticalReading,
  MEASURE_KEYS,
  MEASURES,
  VITAL_FIELDS,
} from './measures.js';

const EMPTY_VALUES = {
  ...mapValues(VITAL_FIELDS, () => null),
  enteredTempF: null,
  oxygenSupport: null,
};

// Qualifiers have the same property names on a reading and on a VitalEntry.
function getQualifiers(measure, { enteredTempF, oxygenSupport }) {
  if (measure === 'tempC' && enteredTempF) return { enteredTempF };
  if (measure === 'spo2' && oxygenSupport) return { oxygenSupport };
  return {};
}

function hasMeasure(entry, measure) {
  return Object.keys(MEASURES[measure].fields).some((fieldName) => !isNil(entry[fieldName]));
}

function getMeasureValue(entry, measure) {
  if (measure !== 'bloodPressure') return entry[measure];
  return { systolic: entry.systolic ?? null, diastolic: entry.diastolic ?? null };
}

/** Returns one reading for each measure that a VitalEntry holds, in display order. */
export function getEntryReadings(entry) {
  return MEASURE_KEYS.filter((measure) => hasMeasure(entry, measure)).map((measure) => ({
    measure,
    value: getMeasureValue(entry, measure),
    ...getQualifiers(measure, entry),
  }));
}

/** Returns every reading of `entries` with its entry's `recordedAt`, oldest first. */
export function listTimedReadings(entries) {
  return sortOldestFirst(entries, 'recordedAt').flatMap((entry) =>
    getEntryReadings(entry).map((reading) => ({ recordedAt: entry.recordedAt, ...reading })),
  );
}

/**
 * Returns `{ [measure]: { ...reading, recordedAt } }` for each recorded measure. On equal
 * `recordedAt` the later element of `entries` wins.
 */
export function getLatestReadings(entries) {
  return keyBy(listTimedReadings(entries), 'measure');
}

/**
 * Returns a VitalEntry's value fields (null where absent), `isUrgent` and `urgentReasons`.
 * `readings` must be of distinct measures.
 */
export function buildVitalValues(readings) {
  const values = { ...EMPTY_VALUES };
  for (const reading of readings) {
    Object.assign(values, getFieldValues(reading), getQualifiers(reading.measure, reading));
  }
  const urgentReasons = readings
    .filter(isCriticalReading)
    .map((reading) => formatReading(reading, 'C'));
  return { ...values, isUrgent: urgentReasons.length > 0, urgentReasons };
}

/** Returns only the critical readings of a VitalEntry: "BP 86/50, HR 124". */
export function formatCriticalReadings(entry, tempUnit) {
  return formatReadings(getEntryReadings(entry).filter(isCriticalReading), tempUnit);
}
