import {
  buildNote,
  buildPatientRecord,
  buildTask,
  buildVitalEntry,
} from '../../../test/factories.js';
import { listUrgentFlags } from './listUrgentFlags.js';

const now = new Date('2027-01-09T12:00Z');

function listFlags(recordOverrides, tempUnit = 'C') {
  return listUrgentFlags(buildPatientRecord(recordOverrides), { now, tempUnit });
}

test('summarises flagged vitals by their critical readings', () => {
  const entry = buildVitalEntry({
    recordedAt: now.toISOString(),
    systolic: 86,
    diastolic: 50,
    heartRate: 124,
    spo2: 96,
  });
  expect(listFlags({ vitals: [entry] })).toEqual([
    { id: entry.id, kind: 'vitals', time: entry.recordedAt, summary: 'BP 86/50, HR 124' },
  ]);
});

test('uses the selected temperature unit', () => {
  const vitals = [buildVitalEntry({ recordedAt: now.toISOString(), tempC: 39 })];
  expect(listFlags({ vitals }, 'F')).toMatchObject([{ summary: 'Temp 102.2 °F' }]);
});

test('summarises an urgent note without a reason by its text', () => {
  const notes = [buildNote({ createdAt: now.toISOString(), text: 'Drain cloudy', isUrgent: true })];
  expect(listFlags({ notes })).toMatchObject([{ summary: 'Drain cloudy' }]);
});

test.each([
  ['2027-01-08T23:59:59.000Z', 0],
  ['2027-01-09T00:00:00.000Z', 1],
  ['2027-01-09T12:00:30.000Z', 1],
])('at 12:00 UTC an urgent note from %s counts %i', (createdAt, expectedCount) => {
  expect(listFlags({ notes: [buildNote({ createdAt, isUrgent: true })] })).toHaveLength(
    expectedCount,
  );
});

test('lists notes and vitals newest first, then urgent tasks', () => {
  const flags = listFlags({
    notes: [buildNote({ createdAt: '2027-01-09T09:00Z', isUrgent: true, urgentReason: 'Fall' })],
    vitals: [
      buildVitalEntry({ recordedAt: '2027-01-09T08:00Z', heartRate: 130 }),
      buildVitalEntry({ recordedAt: '2027-01-09T10:00Z', heartRate: 140 }),
    ],
    tasks: [buildTask({ title: 'CT head', priority: 'urgent' })],
  });
  expect(flags.map(({ summary }) => summary)).toEqual(['HR 140', 'Fall', 'HR 130', 'CT head']);
});

test.each([
  ['an unflagged note', { notes: [buildNote({ createdAt: now.toISOString() })] }],
  ['normal vitals', { vitals: [buildVitalEntry({ recordedAt: now.toISOString(), pain: 2 })] }],
  ['a pending task', { tasks: [buildTask()] }],
  ['a completed urgent task', { tasks: [buildTask({ priority: 'urgent', completed: true })] }],
])('omits %s', (_description, recordOverrides) => {
  expect(listFlags(recordOverrides)).toEqual([]);
});
