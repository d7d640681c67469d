import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWav } from '../testing/createWav.js';
import { assertErrorResponse, createJsonHandler, startBackend } from '../testing/startBackend.js';

async function captureUpstreamRequest(testContext, settings) {
  const { postAudio, upstream } = await startBackend(testContext, { settings });
  await postAudio(createWav());
  return upstream.requests[0];
}

test('forwards the audio unchanged to /audio/transcriptions', async (t) => {
  const { url, body } = await captureUpstreamRequest(t);

  assert.equal(url, '/v1/audio/transcriptions');
  assert.deepEqual(Buffer.from(await body.file.arrayBuffer()), createWav());
});

test('sends the model, language and format, and no prompt', async (t) => {
  const { body } = await captureUpstreamRequest(t, { STT_MODEL: 'speech-model' });

  assert.deepEqual(
    { ...body, file: body.file.name },
    { file: 'audio.wav', model: 'speech-model', language: 'en', response_format: 'json' },
  );
});

test('sends STT_API_KEY as a bearer token', async (t) => {
  const { headers } = await captureUpstreamRequest(t, { STT_API_KEY: 'speech-key' });

  assert.equal(headers.authorization, 'Bearer speech-key');
});

test('does not send LLM_API_KEY to the speech model', async (t) => {
  const { headers } = await captureUpstreamRequest(t, { LLM_API_KEY: 'language-key' });

  assert.equal(headers.authorization, undefined);
});

for (const [upstreamStatus, expectedStatus, expectedCode] of [
  [200, 502, 'INVALID_MODEL_OUTPUT'],
  [401, 502, 'UPSTREAM_ERROR'],
  [413, 413, 'AUDIO_TOO_LONG'],
  [429, 503, 'UPSTREAM_BUSY'],
]) {
  test(`answers ${expectedCode} for an error body with status ${upstreamStatus}`, async (t) => {
    const upstreamHandler = createJsonHandler(upstreamStatus, { error: 'failed' });
    const { postAudio } = await startBackend(t, { upstreamHandler });

    assertErrorResponse(await postAudio(), expectedStatus, expectedCode);
  });
}
