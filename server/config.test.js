import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import {
  parseLanguageModelConfig,
  parseServerConfig,
  parseSpeechModelConfig,
  readEnvironment,
} from './config.js';

const MODEL_SETTINGS = { LLM_BASE_URL: 'http://127.0.0.1:8080/v1', LLM_MODEL: 'test-model' };

function writeEnvFile(testContext, content) {
  const directory = mkdtempSync(join(tmpdir(), 'wardbrief-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  const filePath = join(directory, '.env');
  writeFileSync(filePath, content);
  return filePath;
}

test('defaults to loopback port 8787', () => {
  const { HOST, PORT } = parseServerConfig({});
  assert.deepEqual({ HOST, PORT }, { HOST: '127.0.0.1', PORT: 8787 });
});

test('treats a blank value in .env as unset', (t) => {
  const filePath = writeEnvFile(t, 'PORT=\nLLM_API_KEY=" "\nLLM_MODEL=test-model\n');
  assert.deepEqual(readEnvironment({}, filePath), { LLM_MODEL: 'test-model' });
});

test('prefers an environment variable to .env', (t) => {
  const filePath = writeEnvFile(t, 'PORT=9000\n');
  assert.deepEqual(readEnvironment({ PORT: '9001' }, filePath), { PORT: '9001' });
});

test('lets a blank environment variable unset a value in .env', (t) => {
  const filePath = writeEnvFile(t, 'LLM_MODEL=test-model\n');
  assert.deepEqual(readEnvironment({ LLM_MODEL: '' }, filePath), {});
});

test('sets nothing when .env.example is copied unchanged', () => {
  assert.deepEqual(readEnvironment({}, new URL('../.env.example', import.meta.url)), {});
});

test('names every missing model setting', () => {
  assert.throws(() => parseLanguageModelConfig({}), /LLM_BASE_URL.*LLM_MODEL/);
});

for (const [name, value] of [
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/40'],
  ['LLM_CONTEXT_TOKENS', '8k'],
  ['LLM_MAX_OUTPUT_TOKENS', '32768'],
  ['SBAR_TIMEOUT_MS', '30000'],
  ['SBAR_MAX_DAILY_CALLS', '0'],
  ['TRANSCRIBE_TIMEOUT_MS', '30000'],
  ['TRANSCRIBE_MAX_BUFFERED_BYTES', '1000000'],
]) {
  test(`refuses ${name}=${value} by name`, () => {
    assert.throws(() => parseServerConfig({ [name]: value }), new RegExp(name));
  });
}

for (const [name, value] of [
  ['LLM_BASE_URL', 'localhost:8080/v1'],
  ['LLM_BASE_URL', 'http://127.0.0.1:8080'],
  ['LLM_BASE_URL', 'http://127.0.0.1/v1?key=test-key'],
  ['LLM_API_KEY', 'Bearer test-key'],
]) {
  test(`refuses ${name}=${value} by name, without printing the value`, () => {
    assert.throws(
      () => parseLanguageModelConfig({ ...MODEL_SETTINGS, [name]: value }),
      ({ message }) => message.includes(name) && !message.includes(value),
    );
  });
}

test('returns no speech model config without an STT setting', () => {
  assert.equal(parseSpeechModelConfig(MODEL_SETTINGS), null);
});

for (const [settings, expectedName] of [
  [{ STT_BASE_URL: 'http://127.0.0.1/v1' }, 'STT_MODEL'],
  [{ STT_MODEL: 'test' }, 'STT_BASE_URL'],
  [{ STT_API_KEY: 'test-key' }, 'STT_BASE_URL'],
  [{ STT_BASE_URL: 'localhost', STT_MODEL: 'test' }, 'STT_BASE_URL'],
  [{ STT_BASE_URL: 'http://127.0.0.1/v1', STT_MODEL: 'test', STT_API_KEY: 'a b' }, 'STT_API_KEY'],
]) {
  test(`names ${expectedName} when refusing ${JSON.stringify(settings)}`, () => {
    assert.throws(() => parseSpeechModelConfig(settings), new RegExp(expectedName));
  });
}
