import { buildVitalEntry } from '../../../test/factories.js';
import { buildVitalValues, getEntryReadings, getLatestReadings } from './vitalEntries.js';

const EARLIER_TIME = '2027-01-09T03:10:00.000Z';
const LATER_TIME = '2027-01-09T06:15:00.000Z';

test('an entry returns the readings that it was built from', () => {
  const readings = [
    { measure: 'bloodPressure', value: { systolic: 88, diastolic: null } },
    { measure: 'tempC', value: 38.3, enteredTempF: 101 },
    { measure: 'spo2', value: 95, oxygenSupport: '2 L' },
    { measure: 'pain', value: 0 },
  ];
  expect(getEntryReadings(buildVitalValues(readings))).toEqual(readings);
});

test('absent values are null', () => {
  expect(buildVitalValues([{ measure: 'heartRate', value: 80, startIndex: 0 }])).toEqual({
    systolic: null,
    diastolic: null,
    heartRate: 80,
    tempC: null,
    spo2: null,
    respiratoryRate: null,
    pain: null,
    enteredTempF: null,
    oxygenSupport: null,
    isUrgent: false,
    urgentReasons: [],
  });
});

test('a critical reading flags the entry and is its reason', () => {
  const values = buildVitalValues([
    { measure: 'heartRate', value: 124 },
    { measure: 'pain', value: 2 },
  ]);
  expect(values).toMatchObject({ isUrgent: true, urgentReasons: ['HR 124'] });
});

test('each measure has its own latest reading', () => {
  const entries = [
    buildVitalEntry({ recordedAt: LATER_TIME, heartRate: 112 }),
    buildVitalEntry({ recordedAt: EARLIER_TIME, heartRate: 124, pain: 7 }),
  ];
  expect(getLatestReadings(entries)).toEqual({
    heartRate: { measure: 'heartRate', value: 112, recordedAt: LATER_TIME },
    pain: { measure: 'pain', value: 7, recordedAt: EARLIER_TIME },
  });
});

test('on equal times the later entry is the latest', () => {
  const entries = [buildVitalEntry({ heartRate: 124 }), buildVitalEntry({ heartRate: 98 })];
  expect(getLatestReadings(entries).heartRate.value).toBe(98);
});
