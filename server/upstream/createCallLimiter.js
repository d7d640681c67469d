import { ApiError } from '../errors.js';

function getUtcDate() {
  return new Date(Date.now()).toISOString().slice(0, 10);
}

/**
 * Returns `runWithinLimits(callUpstream)`, which refuses a call beyond either cap without queueing
 * it. The counters are in memory, and the daily one restarts at 00:00 UTC.
 */
export function createCallLimiter({ maxConcurrentCalls, maxDailyCalls }) {
  let activeCallCount = 0;
  let dailyCallCount = 0;
  let countedDate = getUtcDate();

  return async function runWithinLimits(callUpstream) {
    const currentDate = getUtcDate();
    if (currentDate !== countedDate) {
      countedDate = currentDate;
      dailyCallCount = 0;
    }
    if (dailyCallCount >= maxDailyCalls) {
      throw new ApiError('DAILY_LIMIT_REACHED', `Limit of ${maxDailyCalls} daily calls reached`);
    }
    if (activeCallCount >= maxConcurrentCalls) {
      throw new ApiError('SERVER_BUSY', `Limit of ${maxConcurrentCalls} concurrent calls reached`);
    }

    dailyCallCount += 1;
    activeCallCount += 1;
    try {
      return await callUpstream();
    } finally {
      activeCallCount -= 1;
    }
  };
}
