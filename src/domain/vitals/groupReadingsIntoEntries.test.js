import { groupReadingsIntoEntries } from './groupReadingsIntoEntries.js';

const NOTE_TIME = new Date('2027-01-09T03:45').toISOString();

function buildHeartRate(value, clockTime) {
  return { measure: 'heartRate', value, clockTime };
}

test('readings of different measures share one entry at the time of the note', () => {
  const entries = groupReadingsIntoEntries(
    [buildHeartRate(80), { measure: 'spo2', value: 95 }],
    NOTE_TIME,
  );
  expect(entries).toMatchObject([{ heartRate: 80, spo2: 95, recordedAt: NOTE_TIME }]);
});

test('a repeated measure gives two entries, and other measures join the later one', () => {
  const readings = [{ measure: 'spo2', value: 95 }, buildHeartRate(130), buildHeartRate(90)];
  expect(groupReadingsIntoEntries(readings, NOTE_TIME)).toMatchObject([
    { heartRate: 130, spo2: null, isUrgent: true },
    { heartRate: 90, spo2: 95, isUrgent: false },
  ]);
});

test.each([
  [{ hours: 22, minutes: 0 }, '2027-01-08T22:00'],
  [{ hours: 3, minutes: 10 }, '2027-01-09T03:10'],
  [{ hours: 4, minutes: 0 }, '2027-01-09T03:45'],
])('in a note of 03:45, clock time %j is recorded at %s', (clockTime, expectedTime) => {
  const [entry] = groupReadingsIntoEntries([buildHeartRate(80, clockTime)], NOTE_TIME);
  expect(new Date(entry.recordedAt)).toEqual(new Date(expectedTime));
});

test('an earlier reading without a time stays before a later one with a time', () => {
  const readings = [buildHeartRate(80), buildHeartRate(130, { hours: 3, minutes: 0 })];
  const entries = groupReadingsIntoEntries(readings, NOTE_TIME);
  expect(entries.map(({ heartRate }) => heartRate)).toEqual([80, 130]);
});

test('excluding a reading does not move the one before it', () => {
  const readings = [
    buildHeartRate(130),
    { ...buildHeartRate(90, { hours: 3, minutes: 0 }), isExcluded: true },
  ];
  expect(groupReadingsIntoEntries(readings, NOTE_TIME)).toMatchObject([
    { heartRate: 130, recordedAt: new Date('2027-01-09T03:00').toISOString() },
  ]);
});
