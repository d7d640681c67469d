import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';

function formatList(phrases) {
  return phrases.map((phrase) => `"${phrase}"`).join(', ') || 'none';
}

function formatMissingFacts({ missingFacts }) {
  return formatList(missingFacts.map(([spelling]) => spelling));
}

export function formatScenarioDetails(result) {
  if (result.error) {
    return `${result.id}\n  Failed after ${result.latencyMs} ms with ${result.error.code}: ${result.error.message}`;
  }
  return [
    result.id,
    ...Object.entries(result.modelSections).map(([key, text]) => `${key}: ${JSON.stringify(text)}`),
    `Missing from the model's text: ${formatMissingFacts(result.modelScore)}`,
    `Missing from the report: ${formatMissingFacts(result.reportScore)}`,
    `Forbidden mentions: ${formatList(result.reportScore.forbiddenMentions)}`,
    `Unsupported claims: ${formatList(result.unsupportedClaims)}`,
  ].join('\n  ');
}

function formatRecall(results, scoreKey) {
  const factCount = sumBy(results, 'factCount');
  const foundCount = factCount - sumBy(results, (result) => result[scoreKey].missingFacts.length);
  return `${foundCount}/${factCount} (${Math.round((100 * foundCount) / factCount)}%)`;
}

function buildSummaryRow(results) {
  const scoredResults = results.filter(({ error }) => !error);
  const reports = `${scoredResults.length}/${results.length}`;
  if (scoredResults.length === 0) return { reports };
  return {
    reports,
    'model recall': formatRecall(scoredResults, 'modelScore'),
    'report recall': formatRecall(scoredResults, 'reportScore'),
    forbidden: sumBy(scoredResults, ({ reportScore }) => reportScore.forbiddenMentions.length),
    unsupported: sumBy(scoredResults, ({ unsupportedClaims }) => unsupportedClaims.length),
    'mean latency (ms)': Math.round(meanBy(scoredResults, 'latencyMs')),
  };
}

/** Returns rows for `console.table`. A failed scenario counts only in the `reports` column. */
export function buildSummaryTable(results) {
  const scenarioRows = results.map((result) => [result.id, buildSummaryRow([result])]);
  return { ...Object.fromEntries(scenarioRows), overall: buildSummaryRow(results) };
}
