import {
  buildScenarioRecord,
  scoreReport,
  WARD_SCENARIOS,
} from '../../../dev/demo/wardScenarios.js';
import { buildNote, buildPatientRecord, buildVitalEntry } from '../../../test/factories.js';
import { addRecordFacts } from './addRecordFacts.js';
import { composeAiReport } from './composeAiReport.js';
import { listReportEntries } from './facts/listReportEntries.js';

const options = { now: new Date('2027-01-09T06:40'), tempUnit: 'C' };
const modelSections = {
  situation: 'Stable.',
  background: 'Stable.',
  assessment: 'Stable.',
  recommendation: 'Stable.',
};

function composeSituation(situation) {
  const record = buildPatientRecord({ notes: [buildNote({ text: 'lactate 3.4' })] });
  return composeAiReport(
    { ...modelSections, assessment: 'Lactate 3.4.', situation },
    record,
    options,
  ).situation;
}

test.each([
  ['cites the shift', 'HR reached 124.'],
  [
    'has no numbers',
    'The patient slept well, ate breakfast and walked to the bathroom without help. Her wound looks clean, so she hopes to go home after rounds.',
  ],
])('adds only the facts of the record to a narrative that %s', (_, situation) => {
  const record = buildPatientRecord({ vitals: [buildVitalEntry({ heartRate: 124 })] });
  const sections = { ...modelSections, situation };
  expect(composeAiReport(sections, record, options)).toEqual(
    addRecordFacts(sections, record, listReportEntries(record), options),
  );
});

test.each(WARD_SCENARIOS)('a reply of "Stable." loses no fact of $id', (scenario) => {
  const record = buildScenarioRecord(scenario, new Date('2027-01-08T19:00'));
  const text = Object.values(composeAiReport(modelSections, record, options)).join('\n');
  expect(scoreReport(scenario, text).missingFacts).toEqual([]);
});

test('quotes the notes after a short reply whose only number is invented', () => {
  const record = buildPatientRecord({ notes: [buildNote({ text: 'lactate 3.4' })] });
  const report = composeAiReport({ ...modelSections, situation: 'HR 72.' }, record, options);
  expect(report.assessment).toContain('lactate 3.4');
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
