import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCallLimiter } from './createCallLimiter.js';

async function returnResult() {
  return 'result';
}

test('stops counting a failed call as concurrent', async () => {
  const runWithinLimits = createCallLimiter({ maxConcurrentCalls: 1, maxDailyCalls: 10 });
  await assert.rejects(runWithinLimits(() => Promise.reject(new Error('Upstream failed'))));

  assert.equal(await runWithinLimits(returnResult), 'result');
});

test('restarts the daily count at 00:00 UTC', async (t) => {
  let now = Date.parse('2027-01-05T23:59:59Z');
  t.mock.method(Date, 'now', () => now);
  const runWithinLimits = createCallLimiter({ maxConcurrentCalls: 1, maxDailyCalls: 1 });
  await runWithinLimits(returnResult);

  now += 1000;

  assert.equal(await runWithinLimits(returnResult), 'result');
});
