import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createChatCompletion, SECTIONS } from '../testing/fixtures.js';
import { assertErrorResponse, createJsonHandler, startBackend } from '../testing/startBackend.js';

function createContent(overrides) {
  return JSON.stringify({ ...SECTIONS, ...overrides });
}

for (const [description, content] of [
  ['a think block', `<think>Draft:\n{"situation": 1}</think>\n${createContent()}`],
  ['a code fence', `\`\`\`json\n${createContent()}\n\`\`\``],
  ['an extra field', createContent({ summary: 'Extra' })],
  ['padded text', createContent({ situation: ` ${SECTIONS.situation}\n` })],
]) {
  test(`reads the four sections from output with ${description}`, async (t) => {
    const upstreamHandler = createJsonHandler(200, createChatCompletion({ content }));
    const { postSbar } = await startBackend(t, { upstreamHandler });

    assert.deepEqual((await postSbar()).json(), SECTIONS);
  });
}

for (const [description, completionFields] of [
  ['prose', { content: 'Here is the report.' }],
  ['JSON null', { content: 'null' }],
  ['null content', { content: null }],
  ['a refusal', { refusal: 'I cannot help with that.' }],
  ['finish_reason "length"', { finishReason: 'length' }],
  ['finish_reason "content_filter"', { finishReason: 'content_filter' }],
  ['a missing section', { content: createContent({ background: undefined }) }],
  ['a blank section', { content: createContent({ assessment: ' \n' }) }],
  ['a section of type array', { content: createContent({ recommendation: ['Recheck'] }) }],
]) {
  test(`answers INVALID_MODEL_OUTPUT for ${description}, without retrying`, async (t) => {
    const upstreamHandler = createJsonHandler(200, createChatCompletion(completionFields));
    const { postSbar, upstream } = await startBackend(t, { upstreamHandler });

    assertErrorResponse(await postSbar(), 502, 'INVALID_MODEL_OUTPUT');
    assert.equal(upstream.requests.length, 1);
  });
}
