import {
  buildMedication,
  buildNote,
  buildPatient,
  buildPatientRecord,
  buildTask,
  buildVitalEntry,
} from '../../../test/factories.js';
import { addRecordFacts } from './addRecordFacts.js';
import { listReportEntries } from './facts/listReportEntries.js';

const NOW = new Date('2027-01-09T06:40');
const EMPTY_SECTIONS = { situation: '', background: '', assessment: '', recommendation: '' };

function buildFacts(recordOverrides, tempUnit = 'C') {
  const record = buildPatientRecord(recordOverrides);
  return addRecordFacts(EMPTY_SECTIONS, record, listReportEntries(record), { now: NOW, tempUnit });
}

function buildNoteRecord(noteFields, vitalFields) {
  const note = buildNote(noteFields);
  return { notes: [note], vitals: [buildVitalEntry({ ...vitalFields, noteId: note.id })] };
}

function buildHourlyHeartRates(heartRates) {
  return heartRates.map((heartRate, index) =>
    buildVitalEntry({ heartRate, recordedAt: `2027-01-09T0${index + 1}:00` }),
  );
}

describe('urgent lines', () => {
  test('gives a note and its vitals one line', () => {
    const record = buildNoteRecord({ text: 'Seizure, HR 140', isUrgent: true }, { heartRate: 140 });
    expect(buildFacts(record).situation).toBe('URGENT: 06:15 Seizure, HR 140');
  });

  test('does not quote a note that holds only readings', () => {
    const record = buildNoteRecord({ text: 'temp is 39' }, { tempC: 39 });
    expect(buildFacts(record).situation).toBe('URGENT: 06:15 Temp 39.0 °C');
  });

  test('keeps a recheck beside the critical value of the same note', () => {
    const note = buildNote({ text: 'HR 140, HR 90' });
    const vitals = [140, 90].map((heartRate) => buildVitalEntry({ heartRate, noteId: note.id }));
    expect(buildFacts({ notes: [note], vitals }).situation).toBe('URGENT: 06:15 HR 140, HR 90');
  });

  test('states a quoted temperature in the selected unit', () => {
    const record = buildNoteRecord({ text: 'temp 39.3, flushed' }, { tempC: 39.3 });
    expect(buildFacts(record, 'F').situation).toBe(
      'URGENT: 06:15 Temp 102.7 °F. Note: temp 39.3, flushed',
    );
  });

  test('states the time of a reading taken before its note', () => {
    const record = buildNoteRecord(
      { text: 'HR 140 at 2 am' },
      { heartRate: 140, recordedAt: '2027-01-09T02:00' },
    );
    expect(buildFacts(record).situation).toContain('HR 140 at 02:00');
  });

  test('keeps a vitals entry whose note is absent', () => {
    const vitals = [buildVitalEntry({ heartRate: 140, noteId: 'absent' })];
    expect(buildFacts({ vitals }).situation).toBe('URGENT: 06:15 HR 140');
  });

  test.each(['\n', '\r\n', '\u2028'])('does not split a line at %j', (lineBreak) => {
    const notes = [buildNote({ text: `Fall${lineBreak}hit head`, isUrgent: true })];
    expect(buildFacts({ notes }).situation).toBe('URGENT: 06:15 Fall; hit head');
  });

  test.each([
    [[125, 150, 130, 90], 'Worst HR 150 at 02:00; latest HR 90 at 04:00'],
    [[125, 130, 150], 'Worst and latest HR 150 at 03:00'],
    [[40, 150, 130], 'Worst HR 40 at 01:00; worst HR 150 at 02:00; latest HR 130 at 03:00'],
  ])('merges the heart rates %j into one line', (heartRates, expected) => {
    expect(buildFacts({ vitals: buildHourlyHeartRates(heartRates) }).situation).toBe(
      `URGENT: 03:00 HR repeatedly critical. ${expected}`,
    );
  });

  test('keeps the other critical value of an entry with a recurring measure', () => {
    const vitals = [
      ...buildHourlyHeartRates([125, 130]),
      buildVitalEntry({ heartRate: 140, spo2: 85 }),
    ];
    expect(buildFacts({ vitals }).situation.split('\n')).toContain('URGENT: 06:15 SpO2 85%');
  });

  test.each([
    ['Ate well. ', 'Seizure in bed. '],
    ['she ate well ', 'she had a seizure '],
  ])('excerpts a long note of %j around its finding', (filler, finding) => {
    const notes = [
      buildNote({ text: filler.repeat(30) + finding + filler.repeat(30), isUrgent: true }),
    ];
    expect(buildFacts({ notes }).situation).toBe(
      `URGENT: 06:15 [...] ${filler}${finding}${filler}[...]`,
    );
  });

  test('quotes a long note whole when the nurse marked it urgent', () => {
    const text = `${'Ate well. '.repeat(50)}Son is upset.`;
    expect(buildFacts({ notes: [buildNote({ text, isUrgent: true })] }).situation).toContain(text);
  });

  test('reports a critical value in a draft as unconfirmed', () => {
    const notes = [buildNote({ text: 'blood pressure 80 over 40', isDraft: true })];
    expect(buildFacts({ notes }).situation).toBe(
      'URGENT: 06:15 Unconfirmed voice note: BP 80/40. Note: blood pressure 80 over 40',
    );
  });
});

test('reports a rejected value as unverified', () => {
  expect(buildFacts({ notes: [buildNote({ text: 'temp 387' })] }).assessment).toContain(
    'Unverified: 06:15 Temp 387 (as written, not saved as vitals)',
  );
});

describe('recommendation', () => {
  test.each([
    [
      'an overdue dose',
      {},
      'Overdue: Lisinopril 20 mg PO daily, was due 06:00, not recorded as given',
    ],
    [
      'a dose due soon',
      { nextDueAt: '2027-01-09T09:00' },
      'Due soon: Lisinopril 20 mg PO daily, due 09:00',
    ],
    ['a PRN dose', { frequency: 'PRN' }, 'As needed: Lisinopril 20 mg PO PRN, due 06:00'],
  ])('lists %s', (_description, fields, expected) => {
    const medications = [buildMedication({ nextDueAt: '2027-01-09T06:00', ...fields })];
    expect(buildFacts({ medications }).recommendation).toBe(expected);
  });

  test.each([
    { status: 'held' },
    { status: 'stopped' },
    { lastGivenAt: '2027-01-09T06:05' },
    { nextDueAt: '2027-01-09T14:00' },
  ])('omits a dose with %j', (fields) => {
    const medications = [buildMedication({ nextDueAt: '2027-01-09T06:00', ...fields })];
    expect(buildFacts({ medications }).recommendation).toBe('');
  });

  test('gives the time of a dose that was given early', () => {
    const medications = [
      buildMedication({ nextDueAt: '2027-01-09T06:00', lastGivenAt: '2027-01-09T05:45' }),
    ];
    expect(buildFacts({ medications }).recommendation).toContain('last given 05:45');
  });

  test('says that a late task was due', () => {
    const tasks = [buildTask({ dueAt: '2027-01-09T06:00' })];
    expect(buildFacts({ tasks }).recommendation).toBe('To do: Repeat lactate, was due 06:00');
  });

  test.each([
    [{ transcriptStatus: 'pending', text: '' }, 'not transcribed'],
    [{ transcriptStatus: 'failed', text: '' }, 'not transcribed'],
    [{ isDraft: true }, 'transcript unconfirmed'],
  ])('lists a voice note with %j', (fields, expected) => {
    expect(buildFacts({ notes: [buildNote(fields)] }).recommendation).toContain(
      `Voice note: 06:15 ${expected}`,
    );
  });
});

test('says that a carried-over patient is not yet checked against the chart', () => {
  const { background } = buildFacts({ patient: buildPatient({ needsChartCheck: true }) });
  expect(background).toMatch(/^Check against the chart:/);
});

test('states when an active medication was last given', () => {
  const medications = [buildMedication({ lastGivenAt: '2027-01-09T05:30' })];
  expect(buildFacts({ medications }).background).toContain(
    'Medication: Lisinopril 20 mg PO daily, last given 05:30',
  );
});
