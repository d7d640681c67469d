import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { createWav } from '../testing/createWav.js';
import { TRANSCRIPTION } from '../testing/fixtures.js';
import {
  assertErrorResponse,
  createJsonHandler,
  startBackend,
  writeUnfinishedResponse,
} from '../testing/startBackend.js';

for (const [description, options] of [
  ['a 2 s segment at 16 kHz', {}],
  ['a 10 s segment at 44.1 kHz', { durationSeconds: 10, sampleRate: 44_100 }],
  ['5 minutes at 48 kHz', { durationSeconds: 300, sampleRate: 48_000 }],
]) {
  test(`returns the text of ${description}`, async (t) => {
    const { postAudio } = await startBackend(t);

    assert.deepEqual((await postAudio(createWav(options))).json(), TRANSCRIPTION);
  });
}

for (const [description, body, contentType, expectedStatus, expectedCode] of [
  ['over 5 minutes', createWav({ durationSeconds: 300.1 }), 'audio/wav', 413, 'AUDIO_TOO_LONG'],
  ['a body that is not WAV', 'ID3 audio', 'audio/wav', 400, 'INVALID_REQUEST'],
  ['an empty body', '', 'audio/wav', 400, 'INVALID_REQUEST'],
  ['another audio type', createWav(), 'audio/mpeg', 415, 'UNSUPPORTED_MEDIA_TYPE'],
  ['JSON', '{}', 'application/json', 415, 'UNSUPPORTED_MEDIA_TYPE'],
]) {
  test(`refuses ${description} before calling the model`, async (t) => {
    const { postAudio, upstream } = await startBackend(t);

    assertErrorResponse(await postAudio(body, contentType), expectedStatus, expectedCode);
    assert.equal(upstream.requests.length, 0);
  });
}

test('answers AUDIO_TOO_LONG beyond the body limit', async (t) => {
  const { postAudio } = await startBackend(t, { settings: { TRANSCRIBE_BODY_LIMIT_BYTES: 1024 } });

  assertErrorResponse(await postAudio(), 413, 'AUDIO_TOO_LONG');
});

test('returns empty text for audio under 0.1 s', async (t) => {
  const { postAudio } = await startBackend(t);

  assert.deepEqual((await postAudio(createWav({ durationSeconds: 0.05 }))).json(), { text: '' });
});

test('removes non-speech markers from the text', async (t) => {
  const upstreamHandler = createJsonHandler(200, { text: ' [BLANK_AUDIO]\n' });
  const { postAudio } = await startBackend(t, { upstreamHandler });

  assert.deepEqual((await postAudio()).json(), { text: '' });
});

test('names STT_BASE_URL when no speech model is configured', async (t) => {
  const { postAudio } = await startBackend(t, { speechModel: null });

  const response = await postAudio();

  assertErrorResponse(response, 503, 'STT_NOT_CONFIGURED');
  assert.match(response.json().error.message, /STT_BASE_URL/);
});

test('answers UPSTREAM_TIMEOUT after TRANSCRIBE_TIMEOUT_MS', async (t) => {
  const { postAudio } = await startBackend(t, {
    settings: { TRANSCRIBE_TIMEOUT_MS: 100 },
    upstreamHandler: writeUnfinishedResponse,
  });

  assertErrorResponse(await postAudio(), 504, 'UPSTREAM_TIMEOUT');
});

test('answers SERVER_BUSY beyond TRANSCRIBE_MAX_CONCURRENT_CALLS', async (t) => {
  const { postAudio, upstream } = await startBackend(t, {
    settings: { TRANSCRIBE_MAX_CONCURRENT_CALLS: 1 },
    upstreamHandler: writeUnfinishedResponse,
  });
  const pendingResponse = postAudio();
  t.after(() => pendingResponse);
  await once(upstream.server, 'requestRecorded');

  assertErrorResponse(await postAudio(), 503, 'SERVER_BUSY');
});

for (const [limitName, expectedStatus, expectedCode] of [
  ['RATE_LIMIT_PER_MINUTE', 429, 'RATE_LIMITED'],
  ['MAX_DAILY_CALLS', 503, 'DAILY_LIMIT_REACHED'],
]) {
  test(`answers ${expectedCode} beyond TRANSCRIBE_${limitName}`, async (t) => {
    const { postAudio } = await startBackend(t, { settings: { [`TRANSCRIBE_${limitName}`]: 1 } });
    await postAudio();

    assertErrorResponse(await postAudio(), expectedStatus, expectedCode);
  });

  test(`does not count dictation against SBAR_${limitName}`, async (t) => {
    const settings = { [`SBAR_${limitName}`]: 1 };
    const { postAudio, postSbar } = await startBackend(t, { settings });
    await postAudio();

    assert.equal((await postSbar()).statusCode, 200);
  });
}

for (const status of [200, 500]) {
  test(`logs no transcript or key for upstream status ${status}`, async (t) => {
    const { postAudio, logLines } = await startBackend(t, {
      settings: { STT_API_KEY: 'sensitive-key' },
      upstreamHandler: createJsonHandler(status, { text: 'sensitive transcript' }),
    });

    await postAudio();

    assert.match(logLines.join(''), /"route":"\/transcribe"/);
    assert.doesNotMatch(logLines.join(''), /sensitive/);
  });
}
