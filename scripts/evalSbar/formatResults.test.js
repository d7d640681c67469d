import { buildSummaryTable, formatScenarioDetails } from './formatResults.js';

const SCORED_RESULT = {
  id: 'fall',
  latencyMs: 1000,
  factCount: 4,
  modelScore: { missingFacts: [['apixaban'], ['CT']], forbiddenMentions: ['NKDA'] },
  reportScore: { missingFacts: [['CT']], forbiddenMentions: ['NKDA'] },
  unsupportedClaims: ['NKDA', '120/80'],
};
const FAILED_RESULT = {
  id: 'fever',
  latencyMs: 25_000,
  error: { code: 'UPSTREAM_TIMEOUT', message: 'No response' },
};

test('totals the scenarios that produced a report', () => {
  const results = [SCORED_RESULT, FAILED_RESULT, { ...SCORED_RESULT, id: 'dka', latencyMs: 3000 }];
  expect(buildSummaryTable(results).overall).toEqual({
    reports: '2/3',
    'model recall': '4/8 (50%)',
    'report recall': '6/8 (75%)',
    forbidden: 2,
    unsupported: 4,
    'mean latency (ms)': 2000,
  });
});

test('gives a failed scenario no score', () => {
  expect(buildSummaryTable([FAILED_RESULT]).fever).toEqual({ reports: '0/1' });
});

test('names the error code of a failed scenario', () => {
  expect(formatScenarioDetails(FAILED_RESULT)).toContain('UPSTREAM_TIMEOUT');
});
