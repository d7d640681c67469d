import {
  buildMedication,
  buildNote,
  buildPatient,
  buildPatientRecord,
  buildTask,
  buildVitalEntry,
} from '../../../test/factories.js';
import { buildOfflineReport } from './buildOfflineReport.js';

const options = { now: new Date('2027-01-09T06:40'), tempUnit: 'C' };

function buildSections(recordOverrides) {
  return buildOfflineReport(buildPatientRecord(recordOverrides), options);
}

test('fills all four sections from a single note', () => {
  expect(buildSections({ notes: [buildNote()] })).toEqual({
    situation: 'R.M., 67-year-old male, bed 2.\nNo notes or vitals flagged this shift.',
    background: 'Allergies: not recorded\nCode status: not recorded',
    assessment: '06:15 Resting comfortably\nLatest vitals: not recorded',
    recommendation: 'No open tasks recorded.',
  });
});

test('omits an unknown age and sex', () => {
  const { situation } = buildSections({ patient: buildPatient({ age: null, sex: 'unknown' }) });
  expect(situation.split('\n')[0]).toBe('R.M., bed 2.');
});

test('quotes an urgent note under Situation only', () => {
  const sections = buildSections({ notes: [buildNote({ text: 'Seizure', isUrgent: true })] });
  expect(sections.situation).toBe('R.M., 67-year-old male, bed 2.\nURGENT: 06:15 Seizure');
  expect(sections.assessment).not.toContain('Seizure');
});

test('lists an active medication with its times', () => {
  const medication = buildMedication({
    lastGivenAt: '2027-01-08T09:00',
    nextDueAt: '2027-01-09T12:00',
  });
  expect(buildSections({ medications: [medication] }).background).toContain(
    'Medication: Lisinopril 20 mg PO daily, next due 12:00, last given yesterday 09:00',
  );
});

test.each(['held', 'stopped'])('does not list a %s medication as active', (status) => {
  const { background } = buildSections({ medications: [buildMedication({ status })] });
  expect(background).not.toContain('Medication:');
});

test('recommends the open tasks', () => {
  expect(buildSections({ tasks: [buildTask()] }).recommendation).toBe('To do: Repeat lactate');
});

test('only names a medication under Background when Recommendation gives its dose', () => {
  const medications = [buildMedication({ nextDueAt: '2027-01-09T09:00' })];
  expect(buildSections({ medications }).background).toContain(
    'Medication: Lisinopril (due, see below)',
  );
});

test('gives the range of each measure that varied', () => {
  const vitals = [
    buildVitalEntry({ systolic: 128, diastolic: 76, heartRate: 80, pain: 2 }),
    buildVitalEntry({ systolic: 96, diastolic: 58, heartRate: 80, pain: 6 }),
  ];
  expect(buildSections({ vitals }).assessment.split('\n').slice(0, 2)).toEqual([
    'Lowest this shift: BP 96/58, Pain 2/10',
    'Highest this shift: BP 128/76, Pain 6/10',
  ]);
});

test('quotes a long urgent note whole under Assessment', () => {
  const text = `${'Ate well. '.repeat(50)}Seizure in bed.`;
  expect(buildSections({ notes: [buildNote({ text, isUrgent: true })] }).assessment).toContain(
    text,
  );
});

test.each([
  ['pulse is 80', false],
  ['pulse standing 80', true],
  ['pulse 80, temp 387', true],
])('quotes the note %j beside its stored vitals: %p', (text, expected) => {
  const note = buildNote({ text });
  const vitals = [buildVitalEntry({ noteId: note.id, heartRate: 80 })];
  expect(buildSections({ notes: [note], vitals }).assessment.includes(text)).toBe(expected);
});

test('labels the quote of an unconfirmed voice note', () => {
  expect(buildSections({ notes: [buildNote({ isDraft: true })] }).assessment).toContain(
    '06:15 Unconfirmed voice note: Resting comfortably',
  );
});

test('does not say that nothing was flagged beside an unconfirmed critical value', () => {
  const notes = [buildNote({ text: 'HR 140', isDraft: true })];
  expect(buildSections({ notes }).situation).not.toContain('flagged');
});

test('does not say "No open tasks" above an overdue dose', () => {
  const medications = [buildMedication({ nextDueAt: '2027-01-09T05:00' })];
  expect(buildSections({ medications }).recommendation).toMatch(/^Overdue: Lisinopril/);
});

test.each([null, '2027-01-09T05:00'])(
  'lists a medication with lastGivenAt %p once',
  (lastGivenAt) => {
    const { background } = buildSections({ medications: [buildMedication({ lastGivenAt })] });
    expect(background.match(/Lisinopril/g)).toHaveLength(1);
  },
);
