import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createChatCompletion, createSbarRequest, SECTIONS } from './testing/fixtures.js';
import { assertErrorResponse, createJsonHandler, startBackend } from './testing/startBackend.js';

const SENSITIVE_TEXT = 'sensitive-marker';
const JSON_HEADERS = { 'content-type': 'application/json' };

test('answers GET /health', async (t) => {
  const { server } = await startBackend(t);
  assert.equal((await server.inject('/health')).statusCode, 200);
});

test('forbids caching of a report', async (t) => {
  const { postSbar } = await startBackend(t);
  assert.equal((await postSbar()).headers['cache-control'], 'no-store');
});

for (const [description, options, expectedStatus, expectedCode] of [
  ['an unknown route', { url: `/${SENSITIVE_TEXT}` }, 404, 'NOT_FOUND'],
  ['a malformed URL', { url: `/%zz${SENSITIVE_TEXT}` }, 400, 'INVALID_REQUEST'],
  ['malformed JSON', { payload: SENSITIVE_TEXT, headers: JSON_HEADERS }, 400, 'INVALID_REQUEST'],
  ['an empty body', { payload: '', headers: JSON_HEADERS }, 400, 'INVALID_REQUEST'],
  ['a text body', { headers: { 'content-type': 'text/plain' } }, 415, 'UNSUPPORTED_MEDIA_TYPE'],
  ['an oversized body', { payload: { alias: 'x'.repeat(600_000) } }, 413, 'RECORD_TOO_LONG'],
]) {
  test(`answers ${description} with ${expectedCode}, without quoting the input`, async (t) => {
    const { postSbar, logLines } = await startBackend(t);

    const response = await postSbar(createSbarRequest({ alias: SENSITIVE_TEXT }), options);

    assertErrorResponse(response, expectedStatus, expectedCode);
    assert.ok(![response.body, ...logLines].join().includes(SENSITIVE_TEXT));
  });
}

for (const [description, status, body] of [
  [
    'a report',
    200,
    createChatCompletion({ content: JSON.stringify({ ...SECTIONS, situation: SENSITIVE_TEXT }) }),
  ],
  ['invalid model output', 200, createChatCompletion({ content: SENSITIVE_TEXT })],
  ['an upstream error', 500, { error: { message: SENSITIVE_TEXT } }],
]) {
  test(`logs no body, key or client address for ${description}`, async (t) => {
    const { postSbar, logLines } = await startBackend(t, {
      settings: { LLM_API_KEY: SENSITIVE_TEXT },
      upstreamHandler: createJsonHandler(status, body),
    });

    await postSbar(createSbarRequest({ alias: SENSITIVE_TEXT }), { remoteAddress: '192.0.2.7' });

    const log = logLines.join('');
    assert.ok(log.includes('"route":"/sbar"'));
    assert.ok(!log.includes(SENSITIVE_TEXT));
    assert.ok(!log.includes('192.0.2.7'));
  });
}

test('keeps the message of an unexpected error out of the response and the log', async (t) => {
  const error = new Error(`Unexpected input:\n${SENSITIVE_TEXT}`);
  const languageModel = { createCompletion: () => Promise.reject(error) };
  const { postSbar, logLines } = await startBackend(t, { languageModel });

  const response = await postSbar();

  assertErrorResponse(response, 500, 'INTERNAL_ERROR');
  assert.ok(![response.body, ...logLines].join().includes(SENSITIVE_TEXT));
});

test('answers RATE_LIMITED with Retry-After beyond the rate limit', async (t) => {
  const { postSbar } = await startBackend(t, { settings: { SBAR_RATE_LIMIT_PER_MINUTE: 1 } });
  await postSbar();

  const response = await postSbar();

  assertErrorResponse(response, 429, 'RATE_LIMITED');
  assert.ok(Number(response.headers['retry-after']) > 0);
});

for (const [title, trustProxy, secondForwardedFor, expectedStatus] of [
  ['ignores X-Forwarded-For by default', undefined, '192.0.2.2', 429],
  ['limits each client separately behind a trusted proxy', 'loopback', '192.0.2.2', 200],
  ['uses only the address that the proxy appended', '127.0.0.0/8', '192.0.2.2, 192.0.2.1', 429],
]) {
  test(title, async (t) => {
    const settings = { SBAR_RATE_LIMIT_PER_MINUTE: 1, TRUST_PROXY: trustProxy };
    const { postSbar } = await startBackend(t, { settings });
    await postSbar(createSbarRequest(), { headers: { 'x-forwarded-for': '192.0.2.1' } });

    const headers = { 'x-forwarded-for': secondForwardedFor };
    const response = await postSbar(createSbarRequest(), { headers });

    assert.equal(response.statusCode, expectedStatus);
  });
}
