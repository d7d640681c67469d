import { buildPatient } from '../../../test/factories.js';
import { sortPatients } from './sortPatients.js';

function buildSummary(bed, urgentCount = 0) {
  return { patient: buildPatient({ bed }), urgentCount };
}

function getSortedBeds(summaries) {
  return sortPatients(summaries).map(({ patient }) => patient.bed);
}

test('sorts beds in natural order', () => {
  const summaries = [buildSummary('10'), buildSummary('4A'), buildSummary('2')];
  expect(getSortedBeds(summaries)).toEqual(['2', '4A', '10']);
});

test('ignores case and spacing in a bed', () => {
  const summaries = [buildSummary('4 C'), buildSummary('4B'), buildSummary('4a')];
  expect(getSortedBeds(summaries)).toEqual(['4a', '4B', '4 C']);
});

test('puts patients with urgent findings first, in bed order', () => {
  const summaries = [buildSummary('1'), buildSummary('9', 3), buildSummary('5', 1)];
  expect(getSortedBeds(summaries)).toEqual(['5', '9', '1']);
});
