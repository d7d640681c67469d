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
