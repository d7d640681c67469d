import { analyzeNote } from './analyzeNote.js';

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
