// Usage: npm run eval:sbar. Scores the model named in .env on the ward scenarios.
import { WARD_SCENARIOS } from '../../dev/demo/wardScenarios.js';
import { buildServer } from '../../server/buildServer.js';
import {
  parseLanguageModelConfig,
  parseServerConfig,
  readEnvironment,
} from '../../server/config.js';
import { createLanguageModel } from '../../server/upstream/createLanguageModel.js';
import { evaluateScenario } from './evaluateScenario.js';
import { buildSummaryTable, formatScenarioDetails } from './formatResults.js';

async function evaluateModel(environment) {
  if (!environment.LLM_BASE_URL || !environment.LLM_MODEL) {
    throw new Error('No model is configured. Set LLM_BASE_URL and LLM_MODEL; see .env.example');
  }
  const server = buildServer({
    config: parseServerConfig({ ...environment, LOG_LEVEL: 'silent' }),
    languageModel: createLanguageModel(parseLanguageModelConfig(environment)),
  });
  await server.ready();
  console.log(`Evaluating the model "${environment.LLM_MODEL}"\n`);

  const results = [];
  for (const scenario of WARD_SCENARIOS) {
    const result = await evaluateScenario(server, scenario);
    console.log(`${formatScenarioDetails(result)}\n`);
    results.push(result);
  }
  await server.close();
  return results;
}

try {
  const results = await evaluateModel(readEnvironment());
  console.table(buildSummaryTable(results));
  if (results.some(({ error }) => error)) process.exitCode = 1;
} catch (error) {
  console.error(`Evaluation failed: ${error.message}`);
  process.exitCode = 1;
}
