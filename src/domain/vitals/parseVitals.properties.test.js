import {
  array,
  assert,
  constantFrom,
  integer,
  nat,
  oneof,
  property,
  record,
  string,
} from 'fast-check';

import { detectUrgentFindings } from '../urgency/detectUrgentFindings.js';
import { formatReading, formatReadings } from './formatReading.js';
import { isPlausibleReading, VITAL_FIELDS } from './measures.js';
import { parseVitals } from './parseVitals.js';

const OPTIONS = { seed: 1, numRuns: 2000 };
const FRAGMENTS =
  `BP HR hr temp T sats O2 RR pain / - % ° . , ; : ( < ? \n over to at from was now if no
  not sorry recheck one oh hundred point ninety 80s 0400 pm L RA on mg F uh fell bleeding and
  diastolic /10 120/80 38.5 yesterday goal is VS obs min`.split(/ +/);

const noteText = oneof(
  string({ unit: 'binary' }),
  array(oneof(constantFrom(...FRAGMENTS), nat(140).map(String)), {
    maxLength: 30,
    size: 'max',
  }).map((fragments) => fragments.join(' ')),
);

function createFieldArbitrary(fieldName, scale = 1) {
  const { min, max } = VITAL_FIELDS[fieldName].plausible;
  return integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

function createReadingArbitrary(measure, fields) {
  return record({ measure: constantFrom(measure), ...fields });
}

const plausibleReading = oneof(
  ...['heartRate', 'spo2', 'respiratoryRate', 'pain'].map((measure) =>
    createReadingArbitrary(measure, { value: createFieldArbitrary(measure) }),
  ),
  createReadingArbitrary('tempC', { value: createFieldArbitrary('tempC', 10) }),
  createReadingArbitrary('spo2', {
    value: createFieldArbitrary('spo2'),
    oxygenSupport: constantFrom('room air', '2 L', '15 L NRB', '40 L HFNC', '28% Venturi'),
  }),
  createReadingArbitrary('bloodPressure', {
    value: record({
      systolic: createFieldArbitrary('systolic'),
      diastolic: oneof(constantFrom(null), createFieldArbitrary('diastolic')),
    }).filter(({ systolic, diastolic }) => systolic > diastolic),
  }),
);

function assertProperty(...args) {
  assert(property(...args), OPTIONS);
}

test('every result has an index range inside the text', () => {
  assertProperty(noteText, (text) => {
    const { readings, rejectedReadings } = parseVitals(text);
    for (const result of [...readings, ...rejectedReadings, ...detectUrgentFindings(text)]) {
      expect(result.startIndex).toBeLessThan(result.endIndex);
      expect(result.endIndex).toBeLessThanOrEqual(text.length);
    }
  });
});

test('every reading is plausible', () => {
  assertProperty(noteText, (text) => {
    expect(parseVitals(text).readings.every(isPlausibleReading)).toBe(true);
  });
});

test.each(['C', 'F'])('a reading formatted in °%s parses back to itself', (tempUnit) => {
  assertProperty(plausibleReading, (reading) => {
    expect(parseVitals(formatReading(reading, tempUnit)).readings).toMatchObject([reading]);
  });
});

test('case and spacing do not change the readings', () => {
  assertProperty(array(plausibleReading), (readings) => {
    const text = formatReadings(readings, 'C');
    const variant = text.toUpperCase().replaceAll(' ', '\u00a0 ');
    const [expected, actual] = [text, variant].map((input) =>
      formatReadings(parseVitals(input).readings, 'C'),
    );
    expect(actual).toBe(expected);
  });
});
