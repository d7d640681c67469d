import {
  buildMedication,
  buildNote,
  buildPatient,
  buildPatientRecord,
  buildTask,
  buildVitalEntry,
} from '../../../test/factories.js';
import { buildSbarRequest } from './buildSbarRequest.js';

const now = new Date('2027-01-09T06:40');
const EVENING_TIME = new Date('2027-01-08T21:00').toISOString();

function buildRequest(recordOverrides, tempUnit = 'C') {
  return buildSbarRequest(buildPatientRecord(recordOverrides), { now, tempUnit });
}

test('sends exactly the fields of the API', () => {
  const request = buildRequest({
    patient: buildPatient({ diagnosis: 'Sigmoid colectomy', allergies: 'Penicillin' }),
    notes: [buildNote()],
    vitals: [buildVitalEntry({ heartRate: 124, pain: 3 })],
    medications: [buildMedication({ lastGivenAt: EVENING_TIME })],
    tasks: [buildTask()],
  });
  expect(request).toStrictEqual({
    alias: 'R.M.',
    bed: '2',
    age: 67,
    tempUnit: 'C',
    currentTime: '06:40',
    notes: [{ time: '06:15', text: 'Resting comfortably', isUrgent: false }],
    vitals: [{ time: '06:15', readings: ['HR 124', 'Pain 3/10'], isUrgent: true }],
    medications: [
      {
        name: 'Lisinopril',
        dose: '20 mg',
        route: 'PO',
        frequency: 'daily',
        status: 'active',
        lastGiven: 'yesterday 21:00',
        nextDue: null,
      },
    ],
    tasks: [{ title: 'Repeat lactate', priority: 'pending', due: null }],
  });
});

test.each([
  ['notes', [buildNote(), buildNote({ createdAt: EVENING_TIME })]],
  [
    'vitals',
    [buildVitalEntry({ pain: 1 }), buildVitalEntry({ pain: 2, recordedAt: EVENING_TIME })],
  ],
])('sends %s oldest first', (key, entries) => {
  const times = buildRequest({ [key]: entries })[key].map(({ time }) => time);
  expect(times).toEqual(['yesterday 21:00', '06:15']);
});

test('omits completed tasks', () => {
  expect(buildRequest({ tasks: [buildTask({ completed: true })] }).tasks).toEqual([]);
});

test('uses the selected temperature unit', () => {
  const request = buildRequest({ vitals: [buildVitalEntry({ tempC: 37 })] }, 'F');
  expect(request.vitals[0].readings).toEqual(['Temp 98.6 °F']);
});

const IDENTIFYING_TEXT = 'Mrs Fakewell';

test.each([
  ['alias', { patient: buildPatient({ alias: IDENTIFYING_TEXT }) }],
  ['bed', { patient: buildPatient({ bed: IDENTIFYING_TEXT }) }],
  ['note', { notes: [buildNote({ text: IDENTIFYING_TEXT })] }],
  ['oxygen support', { vitals: [buildVitalEntry({ spo2: 95, oxygenSupport: IDENTIFYING_TEXT })] }],
  ['task title', { tasks: [buildTask({ title: IDENTIFYING_TEXT })] }],
  ...['name', 'dose', 'route', 'frequency'].map((field) => [
    `medication ${field}`,
    { medications: [buildMedication({ [field]: IDENTIFYING_TEXT })] },
  ]),
])('redacts the %s', (fieldName, recordOverrides) => {
  expect(JSON.stringify(buildRequest(recordOverrides))).toContain('Mrs [name]');
});

test('leaves the stored note unchanged', () => {
  const note = buildNote({ text: IDENTIFYING_TEXT });
  buildRequest({ notes: [note] });
  expect(note.text).toBe(IDENTIFYING_TEXT);
});

test.each([
  [{ isDraft: true }, 'Unconfirmed voice note: HR 130'],
  [{ transcriptStatus: 'failed' }, 'Unconfirmed voice note, partial transcript: HR 130'],
  [{ transcriptStatus: 'pending' }, 'Unconfirmed voice note, partial transcript: HR 130'],
  [{ transcriptStatus: 'done' }, 'HR 130'],
])('sends a voice note with %j as %j', (fields, expectedText) => {
  const notes = [buildNote({ source: 'voice', text: 'HR 130', ...fields })];
  expect(buildRequest({ notes }).notes[0].text).toBe(expectedText);
});
