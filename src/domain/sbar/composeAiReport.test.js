import {
  buildMedication,
  buildNote,
  buildPatient,
  buildPatientRecord,
  buildTask,
  buildVitalEntry,
} from '../../../test/factories.js';
import { composeAiReport } from './composeAiReport.js';

const options = { now: new Date('2027-01-09T06:40'), tempUnit: 'C' };
const modelSections = {
  situation: 'Model situation.',
  background: 'Model background.',
  assessment: 'Model assessment.',
  recommendation: 'Model recommendation.',
};

function composeLines(sectionKey, recordOverrides) {
  const sections = composeAiReport(modelSections, buildPatientRecord(recordOverrides), options);
  return sections[sectionKey].split('\n');
}

test('adds the urgent vitals and notes of the whole shift, newest first', () => {
  const lines = composeLines('situation', {
    notes: [
      buildNote({ createdAt: '2027-01-08T17:00', text: 'Fall in bathroom', isUrgent: true }),
      buildNote(),
    ],
    vitals: [buildVitalEntry({ systolic: 86, diastolic: 50, heartRate: 124, spo2: 96 })],
  });
  expect(lines).toEqual([
    'Model situation.',
    'URGENT: 06:15 BP 86/50, HR 124',
    'URGENT: yesterday 17:00 Fall in bathroom',
  ]);
});

test('keeps a multi-line urgent note on one line', () => {
  const notes = [buildNote({ text: 'Fall\r\n\n hit head', isUrgent: true })];
  expect(composeLines('situation', { notes })).toContain('URGENT: 06:15 Fall; hit head');
});

test('adds the patient details and held medications', () => {
  const lines = composeLines('background', {
    patient: buildPatient({
      diagnosis: 'Sigmoid colectomy',
      admitDate: '2027-01-05',
      allergies: 'Penicillin (hives)',
      codeStatus: 'Full code',
      history: 'Hypertension',
    }),
    medications: [buildMedication({ status: 'held' }), buildMedication({ name: 'Cefepime' })],
  });
  expect(lines).toEqual([
    'Diagnosis: Sigmoid colectomy',
    'Admitted: Jan 5',
    'Allergies: Penicillin (hives)',
    'Code status: Full code',
    'History: Hypertension',
    'Held: Lisinopril 20 mg PO daily',
    'Model background.',
  ]);
});

test('reports blank allergies and code status as not recorded', () => {
  const patient = buildPatient({ allergies: ' ', codeStatus: '' });
  expect(composeLines('background', { patient })).toEqual([
    'Allergies: not recorded',
    'Code status: not recorded',
    'Model background.',
  ]);
});

test('adds the latest value of each measure with its time', () => {
  const vitals = [
    buildVitalEntry({ recordedAt: '2027-01-09T03:10', heartRate: 124, tempC: 39.3 }),
    buildVitalEntry({ tempC: 38.7, respiratoryRate: 22 }),
  ];
  expect(composeLines('assessment', { vitals })).toEqual([
    'Model assessment.',
    'Latest vitals: 06:15 Temp 38.7 °C, RR 22; 03:10 HR 124',
  ]);
});

test('adds open tasks, with the urgent ones before the narrative', () => {
  const tasks = [
    buildTask({ title: 'Change dressing' }),
    buildTask({ title: 'CT abdomen', priority: 'urgent', sortIndex: 1 }),
    buildTask({ title: 'Repeat lactate', priority: 'urgent', dueAt: '2027-01-09T07:00' }),
    buildTask({ title: 'Blood cultures', completed: true }),
  ];
  expect(composeLines('recommendation', { tasks })).toEqual([
    'URGENT: Repeat lactate, due 07:00',
    'URGENT: CT abdomen',
    'Model recommendation.',
    'To do: Change dressing',
  ]);
});
