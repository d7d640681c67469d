import { buildPatient, buildReport } from '../../../test/factories.js';
import { formatReportText } from './formatReportText.js';

test('gives the bed, alias and time, then the four headed sections', () => {
  const expectedText = [
    'Bed 2 - R.M. - Jan 9 06:40',
    'S:\nFebrile overnight.',
    'B:\nSigmoid colectomy.',
    'A:\nAbdomen tender.',
    'R:\nKeep NPO.',
  ].join('\n\n');
  expect(formatReportText(buildReport(), buildPatient())).toBe(expectedText);
});

test('keeps an urgent item at the start of its line', () => {
  const report = buildReport({ recommendation: 'URGENT: Repeat lactate' });
  expect(formatReportText(report, buildPatient()).split('\n')).toContain('URGENT: Repeat lactate');
});

test('says on the second line that a report is outdated', () => {
  const lines = formatReportText(buildReport(), buildPatient(), { isOutdated: true }).split('\n');
  expect(lines[1]).toBe('OUTDATED: The record changed after this report was written.');
});

test('removes Markdown and special characters from an edited section', () => {
  const report = buildReport({ assessment: '**SpO₂** 95% on 2\u00A0L' });
  expect(formatReportText(report, buildPatient())).toContain('A:\nSpO2 95% on 2 L');
});

test('keeps the signs of findings that the nurse typed', () => {
  const report = buildReport({ assessment: '+ bowel sounds\n- flatus' });
  expect(formatReportText(report, buildPatient())).toContain('+ bowel sounds\n- flatus');
});
