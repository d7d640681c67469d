import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { createWav } from './testing/createWav.js';
import { createSbarRequest, SECTIONS, TRANSCRIPTION } from './testing/fixtures.js';
import { readOrigin, spawnServer } from './testing/serverProcess.js';
import { startUpstream } from './testing/startBackend.js';

function spawnTestServer(testContext, settings) {
  const child = spawnServer(settings);
  testContext.after(() => child.kill());
  return child;
}

test('serves a report from the configured model server', async (t) => {
  const upstream = await startUpstream(t);
  const child = spawnTestServer(t, { LLM_BASE_URL: upstream.baseUrl });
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
  const child = spawnTestServer(t, {
    LLM_BASE_URL: baseUrl,
    STT_BASE_URL: baseUrl,
    STT_MODEL: 'test',
  });

  const response = await fetch(`${await readOrigin(child)}/transcribe`, {
    method: 'POST',
    body: new Blob([createWav()], { type: 'audio/wav' }),
  });

  assert.deepEqual(await response.json(), TRANSCRIPTION);
});

test('exits with a message that names a missing setting', async (t) => {
  const child = spawnTestServer(t, { LLM_BASE_URL: '' });

  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  assert.match(errorOutput, /LLM_BASE_URL/);
  assert.equal(exitCode, 1);
});

test('names PORT when the port is in use', async (t) => {
  const { baseUrl } = await startUpstream(t);
  const child = spawnTestServer(t, { LLM_BASE_URL: baseUrl, PORT: new URL(baseUrl).port });

  assert.match(await text(child.stderr), /PORT \d+: EADDRINUSE/);
});
