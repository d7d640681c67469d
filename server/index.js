import { buildServer } from './buildServer.js';
import {
  parseLanguageModelConfig,
  parseServerConfig,
  parseSpeechModelConfig,
  readEnvironment,
} from './config.js';
import { startServer } from './startServer.js';
import { createLanguageModel } from './upstream/createLanguageModel.js';
import { createSpeechModel } from './upstream/createSpeechModel.js';

try {
  const environment = readEnvironment();
  const config = parseServerConfig(environment);
  const languageModel = createLanguageModel(parseLanguageModelConfig(environment));
  const speechModelConfig = parseSpeechModelConfig(environment);
  const speechModel = speechModelConfig ? createSpeechModel(speechModelConfig) : null;
  await startServer(buildServer({ config, languageModel, speechModel }), config);
} catch (error) {
  console.error(`Server start-up failed: ${error.message}. See .env.example.`);
  process.exitCode = 1;
}
