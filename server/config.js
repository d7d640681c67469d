import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { parseEnv } from 'node:util';

import { envSchema } from 'env-schema';

const ENV_FILE_URL = new URL('../.env', import.meta.url);
const NAMED_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const BASE_URL = { type: 'string', format: 'http(s) URL that ends in /v1' };
const API_KEY = { type: 'string', format: 'printable ASCII without spaces' };
// The maximum keeps the server's deadline ahead of the app's 30 s timeout.
const UPSTREAM_TIMEOUT_MS = { type: 'integer', minimum: 1, maximum: 29_000, default: 25_000 };

const SERVER_SCHEMA = {
  type: 'object',
  properties: {
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65_535, default: 8787 },
    LOG_LEVEL: { type: 'string', enum: ['info', 'warn', 'error', 'silent'], default: 'info' },
    TRUST_PROXY: { type: 'string', format: 'comma-separated IP addresses or CIDR ranges' },
    LLM_CONTEXT_TOKENS: { type: 'integer', minimum: 2048, default: 32_768 },
    LLM_MAX_OUTPUT_TOKENS: { type: 'integer', minimum: 256, default: 1024 },
    SBAR_TIMEOUT_MS: UPSTREAM_TIMEOUT_MS,
    SBAR_BODY_LIMIT_BYTES: { type: 'integer', minimum: 1024, default: 524_288 },
    SBAR_RATE_LIMIT_PER_MINUTE: { type: 'integer', minimum: 1, default: 600 },
    SBAR_MAX_CONCURRENT_CALLS: { type: 'integer', minimum: 1, default: 256 },
    SBAR_MAX_DAILY_CALLS: { type: 'integer', minimum: 1, default: 10_000 },
    TRANSCRIBE_TIMEOUT_MS: UPSTREAM_TIMEOUT_MS,
    // The default holds 5 minutes of 32-bit stereo at 48 kHz.
    TRANSCRIBE_BODY_LIMIT_BYTES: { type: 'integer', minimum: 1024, default: 120_000_000 },
    TRANSCRIBE_MAX_BUFFERED_BYTES: { type: 'integer', minimum: 2048, default: 268_435_456 },
    TRANSCRIBE_RATE_LIMIT_PER_MINUTE: { type: 'integer', minimum: 1, default: 6000 },
    TRANSCRIBE_MAX_CONCURRENT_CALLS: { type: 'integer', minimum: 1, default: 256 },
    TRANSCRIBE_MAX_DAILY_CALLS: { type: 'integer', minimum: 1, default: 200_000 },
  },
};

const LANGUAGE_MODEL_SCHEMA = {
  type: 'object',
  required: ['LLM_BASE_URL', 'LLM_MODEL'],
  properties: {
    LLM_BASE_URL: BASE_URL,
    LLM_MODEL: { type: 'string' },
    LLM_API_KEY: API_KEY,
    LLM_TEMPERATURE: { type: 'number', minimum: 0, maximum: 2 },
  },
};

const SPEECH_MODEL_SCHEMA = {
  type: 'object',
  required: ['STT_BASE_URL', 'STT_MODEL'],
  properties: { STT_BASE_URL: BASE_URL, STT_MODEL: { type: 'string' }, STT_API_KEY: API_KEY },
};

// Ajv quotes the format's name in its error message and never the value, which may be a key.
const FORMATS = {
  'http(s) URL that ends in /v1': isBaseUrl,
  'comma-separated IP addresses or CIDR ranges': isAddressRangeList,
  'printable ASCII without spaces': /^[!-~]+$/,
};

function isBaseUrl(value) {
  return /^https?:\/\/[^\s?#]+\/v1\/?$/i.test(value) && URL.canParse(value);
}

function isAddressRange(range) {
  const [, address, prefixLength] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength ?? 0) <= (ipVersion === 4 ? 32 : 128);
}

function isAddressRangeList(value) {
  return value
    .split(',')
    .map((range) => range.trim())
    .every((range) => NAMED_ADDRESS_RANGES.includes(range) || isAddressRange(range));
}

function parseSettings(schema, environment) {
  const ajv = { customOptions: { formats: FORMATS } };
  return envSchema({ schema, data: environment, env: false, ajv });
}

/**
 * Merges `variables` over the .env file and drops blank values. A blank variable therefore
 * unsets the file's value.
 */
export function readEnvironment(variables = process.env, envFilePath = ENV_FILE_URL) {
  const fileVariables = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  const entries = Object.entries({ ...fileVariables, ...variables })
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  return Object.fromEntries(entries);
}

/** Returns the `config` for `buildServer`, or throws an error that names each invalid variable. */
export function parseServerConfig(environment) {
  const config = parseSettings(SERVER_SCHEMA, environment);
  if (config.LLM_MAX_OUTPUT_TOKENS >= config.LLM_CONTEXT_TOKENS) {
    throw new Error(
      `LLM_MAX_OUTPUT_TOKENS (${config.LLM_MAX_OUTPUT_TOKENS}) must be less than ` +
        `LLM_CONTEXT_TOKENS (${config.LLM_CONTEXT_TOKENS})`,
    );
  }
  // `createUploadLimiter` gives large uploads half of the buffer.
  if (config.TRANSCRIBE_MAX_BUFFERED_BYTES < 2 * config.TRANSCRIBE_BODY_LIMIT_BYTES) {
    throw new Error(
      `TRANSCRIBE_MAX_BUFFERED_BYTES (${config.TRANSCRIBE_MAX_BUFFERED_BYTES}) must be at least ` +
        `twice TRANSCRIBE_BODY_LIMIT_BYTES (${config.TRANSCRIBE_BODY_LIMIT_BYTES})`,
    );
  }
  return config;
}

/** Returns the `config` for `createLanguageModel`, or throws as `parseServerConfig` does. */
export function parseLanguageModelConfig(environment) {
  return parseSettings(LANGUAGE_MODEL_SCHEMA, environment);
}

/**
 * Returns the `config` for `createSpeechModel`, or null if none of its variables is set. Throws as
 * `parseServerConfig` does if they are incomplete or invalid.
 */
export function parseSpeechModelConfig(environment) {
  const hasSetting = Object.keys(SPEECH_MODEL_SCHEMA.properties).some((name) => environment[name]);
  return hasSetting ? parseSettings(SPEECH_MODEL_SCHEMA, environment) : null;
}
