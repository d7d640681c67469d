import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { createSbarRequest, SECTIONS } from './testing/fixtures.js';
import { startUpstream } from './testing/startBackend.js';

const ENTRY_PATH = fileURLToPath(new URL('./index.js', import.meta.url));

function spawnServer(testContext, settings) {
  const env = { HOST: '127.0.0.1', PORT: '0', LLM_MODEL: 'test', LLM_API_KEY: '', ...settings };
  const child = spawn(process.execPath, [ENTRY_PATH], { env });
  testContext.after(() => child.kill());
  return child;
}

test('serves a report from the configured model server', async (t) => {
  const upstream = await startUpstream(t);
  const child = spawnServer(t, { LLM_BASE_URL: upstream.baseUrl, LOG_LEVEL: 'info' });
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  const [origin] = /http:[^"]+/.exec(firstLogLine);

  const response = await fetch(`${origin}/sbar`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(createSbarRequest()),
  });

  assert.deepEqual(await response.json(), SECTIONS);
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
