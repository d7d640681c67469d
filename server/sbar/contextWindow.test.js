import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createChatCompletion, createNotes, createSbarRequest } from '../testing/fixtures.js';
import { assertErrorResponse, createJsonHandler, startBackend } from '../testing/startBackend.js';

async function postWithUsage(testContext, noteCount, usage) {
  const upstreamHandler = createJsonHandler(200, createChatCompletion({ usage }));
  const { postSbar } = await startBackend(testContext, { upstreamHandler });
  return postSbar(createSbarRequest({ notes: createNotes(noteCount) }));
}

test('refuses a record that exceeds LLM_CONTEXT_TOKENS before calling the model', async (t) => {
  const { postSbar, upstream } = await startBackend(t, { settings: { LLM_CONTEXT_TOKENS: 4096 } });

  const response = await postSbar(createSbarRequest({ notes: createNotes(100) }));

  assertErrorResponse(response, 413, 'RECORD_TOO_LONG');
  assert.equal(upstream.requests.length, 0);
});

test('fits a record of 10 notes in a context of 4096 tokens', async (t) => {
  const { postSbar } = await startBackend(t, { settings: { LLM_CONTEXT_TOKENS: 4096 } });

  const response = await postSbar(createSbarRequest({ notes: createNotes(10) }));

  assert.equal(response.statusCode, 200);
});

for (const [description, noteCount, usage] of [
  ['the default Ollama context', 80, { prompt_tokens: 4096 }],
  ['a decimal context size', 170, { prompt_tokens: 8000 }],
  ['half of a 4096-token context', 40, { prompt_tokens: 2050 }],
  ['half of a 2048-token context', 30, { prompt_tokens: 1026 }],
  ['fewer tokens than the record has words', 250, { prompt_tokens: 4321 }],
  ['output beyond the context', 250, { prompt_tokens: 32_700, completion_tokens: 300 }],
]) {
  test(`answers RECORD_TOO_LONG when usage shows ${description}`, async (t) => {
    assertErrorResponse(await postWithUsage(t, noteCount, usage), 413, 'RECORD_TOO_LONG');
  });
}

for (const [description, noteCount, usage] of [
  ['absent', 250, undefined],
  ['null', 250, { prompt_tokens: null }],
  ['zero', 250, { prompt_tokens: 0 }],
  ['a placeholder', 250, { prompt_tokens: 2 }],
  ['the remainder after a cache hit', 250, { prompt_tokens: 1024 }],
  [
    'reported apart from its cached tokens',
    250,
    { prompt_tokens: 2500, prompt_tokens_details: { cached_tokens: 10_240 } },
  ],
  ['plausible', 250, { prompt_tokens: 12_345 }],
  ['a multiple of 1000 that is no context size', 40, { prompt_tokens: 3000 }],
  ['a multiple of 1024 that is no context size', 80, { prompt_tokens: 5120 }],
  ['a context size that the prompt cannot fill', 1, { prompt_tokens: 4096 }],
  ['plausible and equal to half a context', 1, { prompt_tokens: 1026 }],
]) {
  test(`returns the report when the prompt token count is ${description}`, async (t) => {
    assert.equal((await postWithUsage(t, noteCount, usage)).statusCode, 200);
  });
}
