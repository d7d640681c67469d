import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { buildServer } from '../buildServer.js';
import { parseLanguageModelConfig, parseServerConfig } from '../config.js';
import { createLanguageModel } from '../upstream/createLanguageModel.js';
import { createChatCompletion, createSbarRequest } from './fixtures.js';

export function createJsonHandler(status, body) {
  return (response) => {
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  };
}

/** Starts a loopback model server that records requests and passes each response to `handler`. */
export async function startUpstream(
  testContext,
  handler = createJsonHandler(200, createChatCompletion()),
) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    handler(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { server, requests, baseUrl: `http://127.0.0.1:${server.address().port}/v1` };
}

/** Starts the real server and model client on loopback, in front of `startUpstream`. */
export async function startBackend(testContext, { settings, upstreamHandler, languageModel } = {}) {
  const upstream = await startUpstream(testContext, upstreamHandler);
  const environment = { LLM_BASE_URL: upstream.baseUrl, LLM_MODEL: 'test-model', ...settings };
  const logLines = [];
  const server = buildServer({
    config: parseServerConfig(environment),
    languageModel: languageModel ?? createLanguageModel(parseLanguageModelConfig(environment)),
    logStream: { write: (line) => logLines.push(line) },
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  testContext.after(() => server.close());

  function postSbar(payload = createSbarRequest(), options = {}) {
    return server.inject({ method: 'POST', url: '/sbar', payload, ...options });
  }

  return { server, origin, upstream, logLines, postSbar };
}

export function assertErrorResponse(response, expectedStatus, expectedCode) {
  const message = response.json().error?.message;
  assert.deepEqual(response.json(), { error: { code: expectedCode, message } });
  assert.equal(typeof message, 'string');
  assert.equal(response.statusCode, expectedStatus);
}
