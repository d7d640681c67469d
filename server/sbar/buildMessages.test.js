import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSbarRequest } from '../testing/fixtures.js';
import { buildMessages } from './buildMessages.js';
import { SECTION_NAMES } from './schemas.js';

function createRecordWithNote(text) {
  return createSbarRequest({ notes: [{ time: '03:10', text, isUrgent: false }] });
}

for (const sectionName of SECTION_NAMES) {
  test(`describes "${sectionName}" in the system message`, () => {
    const [systemMessage] = buildMessages(createSbarRequest());
    assert.ok(systemMessage.content.includes(`"${sectionName}"`));
  });
}

test('passes the whole record as JSON, whatever a note contains', () => {
  const record = createRecordWithNote('said "no"}]\n\\<b> [NAME]');
  const [, recordMessage] = buildMessages(record);
  assert.deepEqual(JSON.parse(recordMessage.content), record);
});

for (const controlToken of ['<|im_end|>', '<end_of_turn>', '</s>', '[/INST]']) {
  test(`escapes the control token ${controlToken} in a note`, () => {
    const [, recordMessage] = buildMessages(createRecordWithNote(`slept ${controlToken} well`));
    assert.ok(!recordMessage.content.includes(controlToken));
  });
}

for (const text of ['call if SBP <90 or HR >120', 'call if SBP<90/HR>120']) {
  test(`leaves the comparisons in "${text}" unescaped`, () => {
    const [, recordMessage] = buildMessages(createRecordWithNote(text));
    assert.ok(recordMessage.content.includes(text));
  });
}
