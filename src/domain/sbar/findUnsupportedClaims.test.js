import { buildScenarioRecord, WARD_SCENARIOS } from '../../../dev/demo/wardScenarios.js';
import {
  buildMedication,
  buildNote,
  buildPatient,
  buildPatientRecord,
} from '../../../test/factories.js';
import { buildOfflineReport } from './buildOfflineReport.js';
import { findUnsupportedClaims } from './findUnsupportedClaims.js';

const now = new Date('2027-01-09T07:00');
const records = WARD_SCENARIOS.map((scenario) =>
  buildScenarioRecord(scenario, new Date('2027-01-08T19:00')),
);

function listMarkedTexts(text, record, tempUnit = 'C') {
  return findUnsupportedClaims(text, record, { now, tempUnit }).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );
}

function getRecord(bed) {
  return records.find(({ patient }) => patient.bed === bed);
}

test.each([
  ['transposed digits', '2', 'Lactate 4.3.', '4.3'],
  ['a value of another measure', '2', 'HR 94.', '94'],
  ['a dose of another drug', '2', 'Cefepime 500 mg IV.', '500 mg'],
  ['a dose of an invented drug', '2', 'Gave 5 mg of morphine.', '5 mg'],
  ['a result of another test', '4A', 'Creatinine is 3.9.', '3.9'],
  ['a wrong unit', '2', 'Cefepime 2 mg IV.', '2 mg'],
  ['a wrong unit where the note has none', '2', 'Oxycodone 5 mcg.', '5 mcg'],
  ['a wrong temperature unit', '2', 'Temp 39.3 °F.', '39.3 °F'],
  ['a volume stated as a rate', '2', 'LR at 2400 mL/hr.', '2400 mL/hr'],
  ['a wrong frequency', '9', 'Ceftriaxone 1 g twice daily.', 'twice daily'],
  ['a BP made from two readings', '2', 'BP 86/56.', '86/56'],
  ['a wrong bound of a range', '2', 'HR 90-134.', '134'],
  ['a call parameter stated as a reading', '4A', 'BP was 85/50.', '85/50'],
  ['a reading stated as a call parameter', '2', 'Call if systolic is under 94.', '94'],
  ['an earlier vital stated as the latest', '2', 'BP is now 86/50.', '86/50'],
  ['an earlier result stated as the latest', '4A', 'K is now 3.3.', '3.3'],
  ['a unit that the medication list contradicts', '4A', 'Lasix 40 mEq.', '40 mEq'],
  ['an invented time', '2', 'Resident paged at 02:50.', '02:50'],
  ['the time of another entry', '2', 'Repeat lactate at 07:30.', '07:30'],
  ['the wrong half of the day', '2', 'CT at 7:30 PM.', '7:30 PM'],
  ['a corrected dose', '12', 'Lantus 28 units at 22:00.', '28 units'],
  ['an oxygen flow stated as a volume', '4A', '2,000 mL fluid restriction.', '2,000 mL'],
  ['an invented event', '2', 'He had a seizure.', 'seizure'],
  ['an event that the note denies', '4A', 'She reports chest pain.', 'chest pain'],
  ['a symptom that the note denies', '4A', 'She is short of breath.', 'short of breath'],
  ['a symptom from an if-then plan', '9', 'She vomited.', 'vomited'],
  ['the denial of a recorded event', '9', 'No falls overnight.', 'falls'],
  ['a wrong allergen', '2', 'Allergic to sulfa.', 'sulfa'],
  ['a wrong reaction', '2', 'Penicillin allergy (anaphylaxis).', 'anaphylaxis'],
  ['NKDA over an allergy', '2', 'NKDA.', 'NKDA'],
  ['NKDA over a blank field', '11B', 'No known allergies.', 'No known allergies'],
  ['a wrong code status', '2', 'He is DNR.', 'DNR'],
  ['an invented code status', '11B', 'Full code.', 'Full code'],
  ['a wrong age', '2', 'An 80-year-old man.', '80-year-old'],
  ['a wrong bed', '4A', 'Bed 4B.', '4B'],
])('marks %s', (_, bed, text, expectedText) => {
  expect(listMarkedTexts(text, getRecord(bed))).toEqual([expectedText]);
});

test.each([
  ['2', 'R.M., 67-year-old in bed 2, post-op day 3, type 2 diabetes, A&Ox4.'],
  ['2', 'At 3:10 AM temp was 102.7 °F.'],
  ['2', 'Cefepime 2000 mg q8h and Flagyl 500 mg three times a day.'],
  ['2', 'BP fell from 128/76 to 86/50, now ninety four over fifty six.'],
  ['2', 'Latest vitals: BP 94/56, HR 112, down from 124.'],
  ['2', 'Call rapid response if SBP is below 90.'],
  ['2', 'No one has a bed yet, so one more call is needed.'],
  ['2', '1. Repeat lactate at 0700.\n2. CT at 07:30.'],
  ['2', 'Allergic to PCN, cefepime started.'],
  ['4A', 'Denies chest pain. Net negative 1.4 L. K 3.3, now 3.9.'],
  ['9', 'Unwitnessed fall at 02:20, no further falls. Last Eliquis at 9 pm.'],
  ['11B', 'J.P. is a 44-year-old in bed 11B.'],
  ['2', 'Call a rapid response if systolic drops below 90.'],
  ['9', 'It is unknown whether she lost consciousness.'],
  ['11B', "Ride at ten o'clock."],
  ['11B', 'Allergies and code status are not recorded.'],
  ['12', 'Glargine 18 units at 22:00, not 28.'],
])('accepts for bed %s: %s', (bed, text) => {
  expect(listMarkedTexts(text, getRecord(bed))).toEqual([]);
});

test('binds a dose to a drug that only the medication list names', () => {
  const medications = [buildMedication({ name: 'Entresto', dose: '49 mg' }), buildMedication()];
  expect(listMarkedTexts('Entresto 20 mg', buildPatientRecord({ medications }))).toEqual(['20 mg']);
});

test('accepts a leading zero that the note omits', () => {
  const notes = [buildNote({ text: 'dilaudid .5 mg given' })];
  expect(listMarkedTexts('Hydromorphone 0.5 mg', buildPatientRecord({ notes }))).toEqual([]);
});

test('marks a denial that a later note contradicts', () => {
  const notes = [
    buildNote({ text: 'denies chest pain', createdAt: new Date('2027-01-08T20:00').toISOString() }),
    buildNote({ text: 'c/o chest pain' }),
  ];
  expect(listMarkedTexts('No chest pain.', buildPatientRecord({ notes }))).toEqual(['chest pain']);
});

test('accepts a past event in a note that is quoted after its time', () => {
  const notes = [buildNote({ text: 'Fell at home last winter' })];
  expect(listMarkedTexts('06:15 Fell at home last winter', buildPatientRecord({ notes }))).toEqual(
    [],
  );
});

describe.each(['C', 'F'])('the offline report in °%s', (tempUnit) => {
  test.each(records)('has no unsupported claim for bed $patient.bed', (record) => {
    const sections = Object.values(buildOfflineReport(record, { now, tempUnit }));
    expect(sections.flatMap((text) => listMarkedTexts(text, record, tempUnit))).toEqual([]);
  });
});

describe.each([
  ['NEWS2 7', 'NEWS was 7.', 'NEWS was 2.'],
  ['3 wet diapers. PEWS 2', 'PEWS is 2.', 'PEWS is 3.'],
  ['CIWA 14, now 6', 'CIWA is now 6.', 'CIWA is now 14.'],
  ['ALT 120 AST 260', 'AST is 260.', 'ALT is 260.'],
  ['Mg 1.4', 'Magnesium was 1.4.', 'Potassium was 1.4.'],
  ['vit K 5 mg given', 'Vitamin K 5 mg was given.', 'Potassium 5 mg was given.'],
  ['3 year old', 'A 3-year-old.', 'A 3-month-old.'],
  ['grade 2 sore', 'A stage 2 ulcer.', 'A grade 3 ulcer.'],
  ['DNACPR', 'She is not for resuscitation.', 'She is for resuscitation.'],
  ['found on floor, denies hitting head', 'She fell, with no head strike.', 'She hit her head.'],
])('with the note "%s"', (text, supportedText, incorrectText) => {
  const record = buildPatientRecord({
    patient: buildPatient({ codeStatus: '' }),
    notes: [buildNote({ text })],
  });

  test(`accepts "${supportedText}"`, () => {
    expect(listMarkedTexts(supportedText, record)).toEqual([]);
  });

  test(`marks "${incorrectText}"`, () => {
    expect(listMarkedTexts(incorrectText, record)).toHaveLength(1);
  });
});
