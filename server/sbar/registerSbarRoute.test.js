import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { test } from 'node:test';

import { createNotes, createSbarRequest, SECTIONS } from '../testing/fixtures.js';
import {
  assertErrorResponse,
  startBackend,
  writeUnfinishedResponse,
} from '../testing/startBackend.js';

for (const [description, overrides] of [
  ['only a note', { vitals: [], medications: [], tasks: [], age: null }],
  ['only vitals', { notes: [] }],
  ['40 notes', { notes: createNotes(40) }],
  ['250 notes', { notes: createNotes(250) }],
  [
    'a note that redaction lengthened',
    { notes: [{ time: '03:10', text: 'Mr [name] '.repeat(2000), isUrgent: false }] },
  ],
]) {
  test(`returns four sections for a record with ${description}`, async (t) => {
    const { postSbar } = await startBackend(t);

    const response = await postSbar(createSbarRequest(overrides));

    assert.deepEqual(response.json(), SECTIONS);
  });
}

for (const [description, overrides] of [
  ['an unknown field', { dateOfBirth: '1955-01-01' }],
  ['an unknown field in a note', { notes: [{ ...createNotes(1)[0], id: 'note-1' }] }],
  ['no notes or vitals', { notes: [], vitals: [] }],
  ['no bed', { bed: undefined }],
  ['an age of type string', { age: '71' }],
  ['an unknown temperature unit', { tempUnit: 'K' }],
]) {
  test(`refuses a record with ${description} before calling the model`, async (t) => {
    const { postSbar, upstream } = await startBackend(t);

    assertErrorResponse(await postSbar(createSbarRequest(overrides)), 400, 'INVALID_REQUEST');
    assert.equal(upstream.requests.length, 0);
  });
}

test('answers UPSTREAM_TIMEOUT when the upstream response is unfinished at the deadline', async (t) => {
  const { postSbar } = await startBackend(t, {
    settings: { SBAR_TIMEOUT_MS: 100 },
    upstreamHandler: writeUnfinishedResponse,
  });

  assertErrorResponse(await postSbar(), 504, 'UPSTREAM_TIMEOUT');
});

test('aborts the upstream call when the client disconnects', async (t) => {
  const { origin, upstream, logLines } = await startBackend(t, {
    upstreamHandler: () => clientRequest.destroy(),
  });
  const clientRequest = createHttpRequest(`${origin}/sbar`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  }).end(JSON.stringify(createSbarRequest()));

  const [, upstreamResponse] = await once(upstream.server, 'request');
  await Promise.all([once(clientRequest, 'error'), once(upstreamResponse, 'close')]);

  assert.match(logLines.join(''), /CLIENT_DISCONNECTED/);
});

test('answers SERVER_BUSY beyond the concurrent call limit', async (t) => {
  const { postSbar, upstream } = await startBackend(t, {
    settings: { SBAR_MAX_CONCURRENT_CALLS: 1 },
    upstreamHandler: writeUnfinishedResponse,
  });
  const pendingResponse = postSbar();
  t.after(() => pendingResponse);
  await once(upstream.server, 'requestRecorded');

  assertErrorResponse(await postSbar(), 503, 'SERVER_BUSY');
});

test('answers DAILY_LIMIT_REACHED beyond the daily call limit', async (t) => {
  const { postSbar } = await startBackend(t, { settings: { SBAR_MAX_DAILY_CALLS: 1 } });
  await postSbar();

  assertErrorResponse(await postSbar(), 503, 'DAILY_LIMIT_REACHED');
});

test('does not count a refused record against the daily call limit', async (t) => {
  const { postSbar } = await startBackend(t, { settings: { SBAR_MAX_DAILY_CALLS: 1 } });
  await postSbar(createSbarRequest({ notes: createNotes(1000) }));

  assert.equal((await postSbar()).statusCode, 200);
});
