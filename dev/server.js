import cors from '@fastify/cors';

import { buildServer } from '../server/buildServer.js';
import {
  parseLanguageModelConfig,
  parseServerConfig,
  parseSpeechModelConfig,
  readEnvironment,
} from '../server/config.js';
import { startServer } from '../server/startServer.js';
import { createLanguageModel } from '../server/upstream/createLanguageModel.js';
import { createSpeechModel } from '../server/upstream/createSpeechModel.js';
import { createFakeLanguageModel } from './fakes/createFakeLanguageModel.js';
import { createFakeSpeechModel } from './fakes/createFakeSpeechModel.js';

// Loopback and private networks only, so that a public web page cannot spend the developer's key.
const PREVIEW_ORIGIN_PATTERNS = [
  /^http:\/\/(localhost|\[::1\])(:\d+)?$/,
  /^http:\/\/(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+(:\d+)?$/,
];

function createDevLanguageModel(environment) {
  if (environment.LLM_BASE_URL || environment.LLM_MODEL) {
    const modelConfig = parseLanguageModelConfig(environment);
    console.log(`Reports come from the model "${modelConfig.LLM_MODEL}".`);
    return createLanguageModel(modelConfig);
  }
  console.log(
    'Reports come from a stand-in, not an AI model. Set LLM_BASE_URL and LLM_MODEL in .env to use one.',
  );
  return createFakeLanguageModel();
}

function createDevSpeechModel(environment) {
  const modelConfig = parseSpeechModelConfig(environment);
  if (modelConfig) {
    console.log(`Transcripts come from the model "${modelConfig.STT_MODEL}".`);
    return createSpeechModel(modelConfig);
  }
  console.log(
    'Transcripts come from a stand-in, not a speech model. Set STT_BASE_URL and STT_MODEL in .env to use one.',
  );
  return createFakeSpeechModel();
}

try {
  // Listening on all interfaces lets a phone on the same network connect.
  const environment = { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...readEnvironment() };
  const config = parseServerConfig(environment);
  const server = buildServer({
    config,
    languageModel: createDevLanguageModel(environment),
    speechModel: createDevSpeechModel(environment),
  });
  server.register(cors, { origin: PREVIEW_ORIGIN_PATTERNS });
  await startServer(server, config);
  console.log(`Development server listening at ${server.listeningOrigin}`);
} catch (error) {
  console.error(`Development server start-up failed: ${error.message}. See .env.example.`);
  process.exitCode = 1;
}
