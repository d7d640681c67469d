import { analyzeNote, getUrgencyToggleChanges } from './analyzeNote.js';

test('states each urgent reason once', () => {
  expect(analyzeNote({ text: 'Fall at 02:00, bleeding since the fall' })).toMatchObject({
    isUrgent: true,
    urgentReason: 'Fall, Bleeding',
  });
});

test('a critical reading does not flag the note', () => {
  expect(analyzeNote({ text: 'temp is 39' })).toMatchObject({
    readings: [{ measure: 'tempC', value: 39 }],
    rejectedReadings: [],
    isUrgent: false,
    urgentReason: null,
  });
});

test.each([
  ['HR 130-140', true],
  ['HR 80-90', false],
])('the range in %j flags the note: %s', (text, expected) => {
  expect(analyzeNote({ text }).isUrgent).toBe(expected);
});

test('an excluded reading stays excluded when text is typed before it', () => {
  const [{ key }] = analyzeNote({ text: 'HR 72' }).readings;
  const { readings } = analyzeNote({ text: 'Awake, RR 16, HR 72', excludedReadingKeys: [key] });
  expect(readings).toMatchObject([{ measure: 'respiratoryRate' }]);
});

test('a different finding flags a note that was unmarked', () => {
  const changes = getUrgencyToggleChanges(analyzeNote({ text: 'Had a fall' }));
  expect(analyzeNote({ ...changes, text: 'Had a fall, then a seizure' }).urgentReason).toBe(
    'Seizure',
  );
});
