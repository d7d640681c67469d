import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import { createWav } from '../testing/createWav.js';
import { TRANSCRIPTION } from '../testing/fixtures.js';
import {
  assertErrorResponse,
  createJsonHandler,
  startBackend,
  writeUnfinishedResponse,
} from '../testing/startBackend.js';

const LARGE_WAV = createWav({ durationSeconds: 60 });
const SETTINGS = {
  TRANSCRIBE_BODY_LIMIT_BYTES: LARGE_WAV.length,
  TRANSCRIBE_MAX_BUFFERED_BYTES: 2 * LARGE_WAV.length,
};

async function startBackendWithPendingUpload(testContext) {
  const upstreamHandler = testContext.mock.fn(
    createJsonHandler(200, TRANSCRIPTION),
    writeUnfinishedResponse,
    { times: 1 },
  );
  const backend = await startBackend(testContext, { settings: SETTINGS, upstreamHandler });
  const clientRequest = createHttpRequest(`${backend.origin}/transcribe`, {
    method: 'POST',
    headers: { 'content-type': 'audio/wav', connection: 'close' },
  }).end(LARGE_WAV);
  const [upstreamResponse] = await once(backend.upstream.server, 'requestRecorded');
  return { ...backend, clientRequest, upstreamResponse };
}

for (const [description, body] of [
  ['with Content-Length', LARGE_WAV],
  ['without Content-Length', Readable.from([LARGE_WAV])],
]) {
  test(`refuses a large upload ${description} beyond the buffer limit`, async (t) => {
    const { postAudio } = await startBackendWithPendingUpload(t);

    assertErrorResponse(await postAudio(body), 503, 'SERVER_BUSY');
  });
}

test('accepts a segment while large uploads are at their limit', async (t) => {
  const { postAudio } = await startBackendWithPendingUpload(t);

  const response = await postAudio(createWav({ durationSeconds: 10, sampleRate: 48_000 }));

  assert.equal(response.statusCode, 200);
});

test('answers 415 for another media type while large uploads are at their limit', async (t) => {
  const { postAudio } = await startBackendWithPendingUpload(t);

  assertErrorResponse(await postAudio(LARGE_WAV, 'audio/mpeg'), 415, 'UNSUPPORTED_MEDIA_TYPE');
});

test('releases the bytes of a completed request', async (t) => {
  const { postAudio } = await startBackend(t, { settings: SETTINGS });
  await postAudio(LARGE_WAV);

  assert.equal((await postAudio(LARGE_WAV)).statusCode, 200);
});

test('releases the bytes of a client that disconnects', async (t) => {
  const { postAudio, clientRequest, upstreamResponse } = await startBackendWithPendingUpload(t);

  clientRequest.destroy();
  await Promise.all([once(clientRequest, 'error'), once(upstreamResponse, 'close')]);

  assert.equal((await postAudio(LARGE_WAV)).statusCode, 200);
});
