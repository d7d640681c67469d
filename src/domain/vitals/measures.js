/**
 * Every measure, in display order. `fields` is keyed by VitalEntry field name. A `plausible` range
 * includes both ends. A `critical` threshold is null where that side has none; `isInclusive` says
 * whether a value equal to `limit` is critical. Temperatures are in °C.
 */
export const MEASURES = {
  bloodPressure: {
    label: 'BP',
    unit: 'mmHg',
    fields: {
      systolic: {
        plausible: { min: 50, max: 260 },
        critical: {
          low: { limit: 90, isInclusive: false },
          high: { limit: 180, isInclusive: false },
        },
      },
      diastolic: {
        plausible: { min: 20, max: 160 },
        critical: { low: null, high: { limit: 110, isInclusive: false } },
      },
    },
  },
  heartRate: {
    label: 'HR',
    unit: 'bpm',
    fields: {
      heartRate: {
        plausible: { min: 20, max: 250 },
        critical: {
          low: { limit: 50, isInclusive: false },
          high: { limit: 120, isInclusive: false },
        },
      },
    },
  },
  tempC: {
    label: 'Temp',
    unit: '°C',
    fields: {
      tempC: {
        plausible: { min: 30, max: 45 },
        critical: {
          low: { limit: 35, isInclusive: false },
          high: { limit: 39, isInclusive: true },
        },
      },
    },
  },
  spo2: {
    label: 'SpO2',
    unit: '%',
    fields: {
      spo2: {
        plausible: { min: 50, max: 100 },
        critical: { low: { limit: 92, isInclusive: false }, high: null },
      },
    },
  },
  respiratoryRate: {
    label: 'RR',
    unit: '/min',
    fields: {
      respiratoryRate: {
        plausible: { min: 1, max: 70 },
        critical: { low: { limit: 8, isInclusive: true }, high: { limit: 25, isInclusive: true } },
      },
    },
  },
  pain: {
    label: 'Pain',
    unit: '/10',
    fields: {
      pain: {
        plausible: { min: 0, max: 10 },
        critical: { low: null, high: { limit: 8, isInclusive: true } },
      },
    },
  },
};

export const MEASURE_KEYS = Object.keys(MEASURES);

/** The `fields` of every measure, keyed by VitalEntry field name. */
export const VITAL_FIELDS = Object.fromEntries(
  Object.values(MEASURES).flatMap(({ fields }) => Object.entries(fields)),
);

/** Returns a reading's value keyed by VitalEntry field name. */
export function getFieldValues({ measure, value }) {
  return measure === 'bloodPressure' ? value : { [measure]: value };
}

function listRecordedFields({ measure, value }) {
  const fields = measure === 'bloodPressure' ? Object.entries(value) : [[measure, value]];
  return fields.filter(([, fieldValue]) => fieldValue !== null);
}

/** Returns 'low', 'high', or null when `value` is null or not critical. */
export function getCriticalDirection(fieldName, value) {
  if (value === null) return null;
  const { low, high } = VITAL_FIELDS[fieldName].critical;
  if (low && (low.isInclusive ? value <= low.limit : value < low.limit)) return 'low';
  if (high && (high.isInclusive ? value >= high.limit : value > high.limit)) return 'high';
  return null;
}

export function isPlausibleReading(reading) {
  return listRecordedFields(reading).every(([fieldName, value]) => {
    const { min, max } = VITAL_FIELDS[fieldName].plausible;
    return value >= min && value <= max;
  });
}

export function isCriticalReading(reading) {
  return listRecordedFields(reading).some(
    ([fieldName, value]) => getCriticalDirection(fieldName, value) !== null,
  );
}
