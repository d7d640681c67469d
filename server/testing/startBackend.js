import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildServer } from '../buildServer.js';
import { parseLanguageModelConfig, parseServerConfig, parseSpeechModelConfig } from '../config.js';
import { createLanguageModel } from '../upstream/createLanguageModel.js';
import { createSpeechModel } from '../upstream/createSpeechModel.js';
import { createWav } from './createWav.js';
import { createChatCompletion, createSbarRequest, TRANSCRIPTION } from './fixtures.js';

export function createJsonHandler(status, body) {
  return (response) => {
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  };
}

export function writeUnfinishedResponse(response) {
  response.writeHead(200).write(' ');
}

function writeSuccessResponse(response, { url }) {
  const body = url.endsWith('/audio/transcriptions') ? TRANSCRIPTION : createChatCompletion();
  createJsonHandler(200, body)(response);
}

async function readRequestBody(request) {
  const body = new Response(request, { headers: request.headers });
  const isMultipart = request.headers['content-type'].startsWith('multipart/form-data');
  return isMultipart ? Object.fromEntries(await body.formData()) : body.json();
}

/**
 * Starts a loopback model server. It records each request, calls `handler(response, request)`, and
 * then emits `requestRecorded` with the response.
 */
export async function startUpstream(testContext, handler = writeSuccessResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await readRequestBody(request).catch(() => null);
    // The backend's deadline can abort a request before its body arrives.
    if (!request.complete) return;
    requests.push({ url: request.url, headers: request.headers, body });
    handler(response, requests.at(-1));
    server.emit('requestRecorded', response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { server, requests, baseUrl: `http://127.0.0.1:${server.address().port}/v1` };
}

/** Starts the real server and model clients on loopback, in front of `startUpstream`. */
export async function startBackend(
  testContext,
  { settings, upstreamHandler, ...modelOverrides } = {},
) {
  const upstream = await startUpstream(testContext, upstreamHandler);
  const environment = {
    LLM_BASE_URL: upstream.baseUrl,
    LLM_MODEL: 'test-model',
    STT_BASE_URL: upstream.baseUrl,
    STT_MODEL: 'test-model',
    ...settings,
  };
  const logLines = [];
  const server = buildServer({
    config: parseServerConfig(environment),
    languageModel: createLanguageModel(parseLanguageModelConfig(environment)),
    speechModel: createSpeechModel(parseSpeechModelConfig(environment)),
    ...modelOverrides,
    logStream: { write: (line) => logLines.push(line) },
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  testContext.after(() => server.close());

  function postSbar(payload = createSbarRequest(), options = {}) {
    return server.inject({ method: 'POST', url: '/sbar', payload, ...options });
  }

  function postAudio(payload = createWav(), contentType = 'audio/wav') {
    const headers = { 'content-type': contentType };
    return server.inject({ method: 'POST', url: '/transcribe', payload, headers });
  }

  return { server, origin, upstream, logLines, postSbar, postAudio };
}

export function assertErrorResponse(response, expectedStatus, expectedCode) {
  const message = response.json().error?.message;
  assert.deepEqual(response.json(), { error: { code: expectedCode, message } });
  assert.equal(typeof message, 'string');
  assert.equal(response.statusCode, expectedStatus);
}
