import { addHours } from 'date-fns/addHours';

import { buildScenarioRecord, scoreReport } from '../../dev/demo/wardScenarios.js';
import { buildSbarRequest } from '../../src/domain/sbar/buildSbarRequest.js';
import { composeAiReport } from '../../src/domain/sbar/composeAiReport.js';
import { findUnsupportedClaims } from '../../src/domain/sbar/findUnsupportedClaims.js';

// A fixed local time, so that every run sends the same prompts.
const SHIFT_START_TIME = new Date('2027-01-07T19:00');
const OPTIONS = { now: addHours(SHIFT_START_TIME, 12), tempUnit: 'C' };

function scoreSections(scenario, sections) {
  return scoreReport(scenario, Object.values(sections).join('\n'));
}

function listUnsupportedClaims(sections, patientRecord) {
  return Object.values(sections).flatMap((text) =>
    findUnsupportedClaims(text, patientRecord, OPTIONS).map(({ startIndex, endIndex }) =>
      text.slice(startIndex, endIndex),
    ),
  );
}

/** Returns the scores of one report from the Fastify `server`, or `error` if it gave none. */
export async function evaluateScenario(server, scenario) {
  const patientRecord = buildScenarioRecord(scenario, SHIFT_START_TIME);
  const payload = buildSbarRequest(patientRecord, OPTIONS);
  const startTime = performance.now();
  const response = await server.inject({ method: 'POST', url: '/sbar', payload });
  const latencyMs = Math.round(performance.now() - startTime);
  if (response.statusCode !== 200) {
    return { id: scenario.id, latencyMs, error: response.json().error };
  }
  const modelSections = response.json();
  return {
    id: scenario.id,
    latencyMs,
    modelSections,
    factCount: scenario.mustMention.length,
    modelScore: scoreSections(scenario, modelSections),
    reportScore: scoreSections(scenario, composeAiReport(modelSections, patientRecord, OPTIONS)),
    unsupportedClaims: listUnsupportedClaims(modelSections, patientRecord),
  };
}
