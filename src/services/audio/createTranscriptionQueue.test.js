import times from 'lodash/times.js';

import { GAP_MARKER } from '../../domain/audio/joinSegmentTexts.js';
import { ServiceError } from '../ServiceError.js';
import {
  createTranscriptionQueue,
  MAX_CONCURRENT_REQUESTS,
  REQUEST_TIMEOUT_MS,
} from './createTranscriptionQueue.js';

let queue, onPartial;

function createReply(text, delayMs = 0) {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, delayMs, text)));
}

function createRefusal(code) {
  return jest.fn().mockRejectedValue(new ServiceError(code));
}

function waitForAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new ServiceError('UNREACHABLE')));
  });
}

function addSegments(requests) {
  requests.forEach((request, segmentIndex) => queue.addSegment(segmentIndex, request));
}

async function drainQueueWithin(durationMs) {
  const result = queue.drainQueue();
  await jest.advanceTimersByTimeAsync(durationMs);
  return Promise.race([result, 'pending']);
}

beforeEach(() => {
  jest.useFakeTimers();
  onPartial = jest.fn();
  queue = createTranscriptionQueue(onPartial);
});

afterEach(() => jest.useRealTimers());

test('joins replies in segment order, with a gap until the earlier one arrives', async () => {
  addSegments([createReply('one', 200), createReply('two', 100)]);
  await jest.advanceTimersByTimeAsync(200);
  expect(onPartial.mock.calls.map(([{ text }]) => text)).toEqual([`${GAP_MARKER} two`, 'one two']);
});

test('limits concurrent requests', () => {
  const request = createReply('word');
  addSegments(times(9, () => request));
  expect(request).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUESTS);
});

test('is behind during an outage and catches up after it', async () => {
  const request = createRefusal('UNREACHABLE');
  addSegments([request, request]);
  await jest.advanceTimersByTimeAsync(60000);
  expect(onPartial.mock.calls).toEqual([[{ text: '', isBehind: true }]]);
  request.mockResolvedValue('word');
  await jest.advanceTimersByTimeAsync(4000);
  expect(onPartial).toHaveBeenLastCalledWith({ text: 'word word', isBehind: false });
});

test('repeats a hung request after its timeout', async () => {
  addSegments([createReply('one').mockImplementationOnce(waitForAbort)]);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2000);
  expect(onPartial).toHaveBeenLastCalledWith({ text: 'one', isBehind: false });
});

test('draining without a network fails without sending the backlog', async () => {
  const requests = times(20, () => createRefusal('UNREACHABLE'));
  addSegments(requests);
  expect(await drainQueueWithin(0)).toEqual({ text: '', status: 'failed' });
  expect(requests.at(-1)).not.toHaveBeenCalled();
});

test('draining repeats a request that a busy server refused', async () => {
  const error = new ServiceError('SERVER_BUSY');
  addSegments([createReply('one').mockRejectedValueOnce(error).mockRejectedValueOnce(error)]);
  expect(await drainQueueWithin(4000)).toEqual({ text: 'one', status: 'done' });
});

test.each([
  ['a hung request', waitForAbort],
  ['a server that stays busy', createRefusal('RATE_LIMITED')],
])('draining fails at the timeout with %s', async (name, request) => {
  addSegments([createReply('one'), request]);
  expect(await drainQueueWithin(REQUEST_TIMEOUT_MS + 1)).toEqual({ text: 'one', status: 'failed' });
  expect(jest.getTimerCount()).toBe(0);
});

test('draining continues past the timeout while replies arrive', async () => {
  addSegments(times(6, () => createReply('word', 20000)));
  expect((await drainQueueWithin(60000)).status).toBe('done');
});

test('a refused segment leaves a gap and does not block the others', async () => {
  addSegments([createReply('denies'), createRefusal('UPSTREAM_ERROR'), createReply('chest pain')]);
  expect(await drainQueueWithin(10)).toEqual({
    text: `denies ${GAP_MARKER} chest pain`,
    status: 'failed',
  });
});
