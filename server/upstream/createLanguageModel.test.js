import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SECTIONS_SCHEMA } from '../sbar/schemas.js';
import {
  assertErrorResponse,
  createJsonHandler,
  startBackend,
  startUpstream,
} from '../testing/startBackend.js';

async function captureUpstreamRequest(testContext, settings) {
  const { postSbar, upstream } = await startBackend(testContext, { settings });
  await postSbar();
  return upstream.requests[0];
}

test('posts to the chat endpoint under LLM_BASE_URL', async (t) => {
  assert.equal((await captureUpstreamRequest(t)).url, '/v1/chat/completions');
});

test('requests bounded, schema-constrained output that the upstream does not store', async (t) => {
  const { body } = await captureUpstreamRequest(t);

  assert.deepEqual(body, {
    model: 'test-model',
    messages: body.messages,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'report', strict: true, schema: SECTIONS_SCHEMA },
    },
    max_completion_tokens: 1024,
    store: false,
  });
});

test('sends LLM_TEMPERATURE when it is set', async (t) => {
  const { body } = await captureUpstreamRequest(t, { LLM_TEMPERATURE: '0.2' });
  assert.equal(body.temperature, 0.2);
});

test('sends LLM_API_KEY as a bearer token', async (t) => {
  const { headers } = await captureUpstreamRequest(t, { LLM_API_KEY: 'test-key' });
  assert.equal(headers.authorization, 'Bearer test-key');
});

test('sends no Authorization header without LLM_API_KEY', async (t) => {
  assert.equal((await captureUpstreamRequest(t)).headers.authorization, undefined);
});

for (const [status, errorType, expectedStatus, expectedCode] of [
  [400, 'exceed_context_size_error', 413, 'RECORD_TOO_LONG'],
  [400, 'context_length_exceeded', 413, 'RECORD_TOO_LONG'],
  [413, 'request_too_large', 413, 'RECORD_TOO_LONG'],
  [400, 'invalid_request_error', 502, 'UPSTREAM_ERROR'],
  [401, 'authentication_error', 502, 'UPSTREAM_ERROR'],
  [500, 'server_error', 502, 'UPSTREAM_ERROR'],
  [429, 'insufficient_quota', 503, 'UPSTREAM_BUSY'],
  [503, 'unavailable_error', 503, 'UPSTREAM_BUSY'],
  [200, 'server_error', 502, 'INVALID_MODEL_OUTPUT'],
]) {
  test(`replaces upstream ${status} ${errorType} with ${expectedCode}`, async (t) => {
    const error = { code: status, type: errorType, message: 'upstream-text' };
    const upstreamHandler = createJsonHandler(status, { error });
    const { postSbar, upstream } = await startBackend(t, { upstreamHandler });

    const response = await postSbar();

    assertErrorResponse(response, expectedStatus, expectedCode);
    assert.doesNotMatch(response.body, /upstream-text/);
    assert.equal(upstream.requests.length, 1);
  });
}

for (const [description, upstreamHandler] of [
  ['closes the connection', (response) => response.destroy()],
  ['sends an oversized response', (response) => response.end('x'.repeat(2_000_000))],
]) {
  test(`answers UPSTREAM_ERROR when the upstream ${description}`, async (t) => {
    const { postSbar } = await startBackend(t, { upstreamHandler });
    assertErrorResponse(await postSbar(), 502, 'UPSTREAM_ERROR');
  });
}

test('does not follow a redirect', async (t) => {
  const redirectTarget = await startUpstream(t);
  const { postSbar } = await startBackend(t, {
    upstreamHandler: (response) =>
      response.writeHead(307, { location: redirectTarget.baseUrl }).end(),
  });

  assertErrorResponse(await postSbar(), 502, 'UPSTREAM_ERROR');
  assert.equal(redirectTarget.requests.length, 0);
});
