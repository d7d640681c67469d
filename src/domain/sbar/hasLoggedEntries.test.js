import {
  buildNote,
  buildPatientRecord,
  buildTask,
  buildVitalEntry,
} from '../../../test/factories.js';
import { hasLoggedEntries } from './hasLoggedEntries.js';

test.each([
  ['a note', true, { notes: [buildNote()] }],
  ['a vitals entry', true, { vitals: [buildVitalEntry({ heartRate: 80 })] }],
  ['a task', false, { tasks: [buildTask()] }],
  ['a note without text', false, { notes: [buildNote({ text: '' })] }],
])('a record with only %s has logged entries: %p', (_description, expected, recordOverrides) => {
  expect(hasLoggedEntries(buildPatientRecord(recordOverrides))).toBe(expected);
});
