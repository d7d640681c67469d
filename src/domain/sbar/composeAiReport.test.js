import { buildNote, buildPatientRecord, buildVitalEntry } from '../../../test/factories.js';
import { addRecordFacts } from './addRecordFacts.js';
import { composeAiReport } from './composeAiReport.js';

const options = { now: new Date('2027-01-09T06:40'), tempUnit: 'C' };
const modelSections = {
  situation: 'Stable.',
  background: 'Stable.',
  assessment: 'Stable.',
  recommendation: 'Stable.',
};

function composeSituation(situation) {
  const record = buildPatientRecord({ notes: [buildNote({ text: 'lactate 3.4' })] });
  return composeAiReport({ ...modelSections, situation }, record, options).situation;
}

test('adds the facts of the record to the narrative', () => {
  const record = buildPatientRecord({ vitals: [buildVitalEntry({ heartRate: 124 })] });
  expect(composeAiReport(modelSections, record, options)).toEqual(
    addRecordFacts(modelSections, record, options),
  );
});

test('marks each unsupported claim and no other', () => {
  expect(composeSituation('Lactate 3.4, then 4.3. HR 99.')).toBe(
    'Lactate 3.4, then 4.3 [check]. HR 99 [check].',
  );
});

test('removes Markdown before it checks the text', () => {
  expect(composeSituation('**Lactate 4.3**')).toBe('Lactate 4.3 [check]');
});

test("removes a model's own check mark", () => {
  expect(composeSituation('Lactate 3.4 [check].')).toBe('Lactate 3.4.');
});

test.each(['URGENT:', '**URGENT:**', '- Urgent :', 'URGENT: URGENT:', '[check] URGENT:'])(
  'removes the prefix %j from each line',
  (prefix) => {
    expect(composeSituation(`${prefix} Unwell.\n${prefix} Review.`)).toBe('Unwell.\nReview.');
  },
);
