import { buildServer } from './buildServer.js';
import { parseLanguageModelConfig, parseServerConfig, readEnvironment } from './config.js';
import { startServer } from './startServer.js';
import { createLanguageModel } from './upstream/createLanguageModel.js';

try {
  const environment = readEnvironment();
  const config = parseServerConfig(environment);
  const languageModel = createLanguageModel(parseLanguageModelConfig(environment));
  await startServer(buildServer({ config, languageModel }), config);
} catch (error) {
  console.error(`Server start-up failed: ${error.message}. See .env.example.`);
  process.exitCode = 1;
}
