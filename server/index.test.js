import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { createWav } from './testing/createWav.js';
import { createSbarRequest, SECTIONS, TRANSCRIPTION } from './testing/fixtures.js';
import { startUpstream } from './testing/startBackend.js';

const ENTRY_PATH = fileURLToPath(new URL('./index.js', import.meta.url));
// Blank values override the developer's .env.
const BLANK_SETTINGS = { LLM_API_KEY: '', STT_BASE_URL: '', STT_MODEL: '', STT_API_KEY: '' };

function spawnServer(testContext, settings) {
  const env = { HOST: '127.0.0.1', PORT: '0', LLM_MODEL: 'test', ...BLANK_SETTINGS, ...settings };
  const child = spawn(process.execPath, [ENTRY_PATH], { env });
  testContext.after(() => child.kill());
  return child;
}

async function readOrigin(child) {
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  return /http:[^"]+/.exec(firstLogLine)[0];
}

test('serves a report from the configured model server', async (t) => {
  const upstream = await startUpstream(t);
  const child = spawnServer(t, { LLM_BASE_URL: upstream.baseUrl, LOG_LEVEL: 'info' });
  const origin = await readOrigin(child);

  const response = await fetch(`${origin}/sbar`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(createSbarRequest()),
  });

  assert.deepEqual(await response.json(), SECTIONS);
});

test('serves a transcript from the configured speech model', async (t) => {
  const { baseUrl } = await startUpstream(t);
  const child = spawnServer(t, {
    LLM_BASE_URL: baseUrl,
    STT_BASE_URL: baseUrl,
    STT_MODEL: 'test',
    LOG_LEVEL: 'info',
  });

  const response = await fetch(`${await readOrigin(child)}/transcribe`, {
    method: 'POST',
    body: new Blob([createWav()], { type: 'audio/wav' }),
  });

  assert.deepEqual(await response.json(), TRANSCRIPTION);
});

test('exits with a message that names a missing setting', async (t) => {
  const child = spawnServer(t, { LLM_BASE_URL: '' });

  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  assert.match(errorOutput, /LLM_BASE_URL/);
  assert.equal(exitCode, 1);
});

test('names PORT when the port is in use', async (t) => {
  const { baseUrl } = await startUpstream(t);
  const child = spawnServer(t, { LLM_BASE_URL: baseUrl, PORT: new URL(baseUrl).port });

  assert.match(await text(child.stderr), /PORT \d+: EADDRINUSE/);
});
