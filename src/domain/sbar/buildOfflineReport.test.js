import {
  buildMedication,
  buildNote,
  buildPatient,
  buildPatientRecord,
  buildTask,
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
    nextDueAt: '2027-01-09T09:00',
  });
  expect(buildSections({ medications: [medication] }).background).toContain(
    'Medication: Lisinopril 20 mg PO daily, last given yesterday 09:00, due 09:00',
  );
});

test.each(['held', 'stopped'])('does not list a %s medication as active', (status) => {
  const { background } = buildSections({ medications: [buildMedication({ status })] });
  expect(background).not.toContain('Medication:');
});

test('recommends the open tasks', () => {
  expect(buildSections({ tasks: [buildTask()] }).recommendation).toBe('To do: Repeat lactate');
});
