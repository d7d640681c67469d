import noop from 'lodash/noop.js';

import { joinSegmentTexts } from '../../domain/audio/joinSegmentTexts.js';

export const MAX_CONCURRENT_REQUESTS = 2;
export const REQUEST_TIMEOUT_MS = 30000;

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 4000;
const BUSY_ERROR_CODES = ['RATE_LIMITED', 'SERVER_BUSY', 'UPSTREAM_BUSY'];
const UNAVAILABLE_ERROR_CODES = ['UNREACHABLE', 'STT_NOT_CONFIGURED', 'DAILY_LIMIT_REACHED'];

/** Transcribes the segments of one recording, and joins their texts in segment order. */
export function createTranscriptionQueue(onPartial = noop) {
  const texts = [];
  const waitingJobs = [];
  const incompleteJobs = new Set();
  const abortControllers = new Set();
  let isBehind = false;
  let backoffMs = MIN_BACKOFF_MS;
  let backoffTimeoutId = null;
  let stallTimeoutId = null;
  let phase = 'open'; // Then 'draining', then 'closed'.
  let resolveResult;

  function emitPartial() {
    onPartial({ text: joinSegmentTexts(texts), isBehind });
  }

  function markBehind() {
    if (isBehind) return;
    isBehind = true;
    emitPartial();
  }

  function closeQueue() {
    phase = 'closed';
    clearTimeout(backoffTimeoutId);
    clearTimeout(stallTimeoutId);
    abortControllers.forEach((abortController) => abortController.abort());
    const text = joinSegmentTexts(texts);
    const completeStatus = text ? 'done' : 'noSpeech';
    resolveResult({ text, status: incompleteJobs.size > 0 ? 'failed' : completeStatus });
  }

  function restartStallTimeout() {
    clearTimeout(stallTimeoutId);
    stallTimeoutId = setTimeout(closeQueue, REQUEST_TIMEOUT_MS);
  }

  function endBackoff() {
    clearTimeout(backoffTimeoutId);
    backoffTimeoutId = null;
    startWaitingJobs();
  }

  // The job goes last, so that a segment that is always refused cannot block the others.
  function requeueWithBackoff(job) {
    waitingJobs.push(job);
    if (backoffTimeoutId !== null) return;
    backoffTimeoutId = setTimeout(endBackoff, backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  function handleSuccess(job, text) {
    texts[job.segmentIndex] = text;
    incompleteJobs.delete(job);
    waitingJobs.sort((first, second) => first.segmentIndex - second.segmentIndex);
    backoffMs = MIN_BACKOFF_MS;
    if (incompleteJobs.size === 0) isBehind = false;
    if (phase === 'draining') restartStallTimeout();
    emitPartial();
  }

  function handleFailure(job, error, phaseAtStart) {
    if (phase === 'open' || BUSY_ERROR_CODES.includes(error.code)) {
      requeueWithBackoff(job);
      markBehind();
    } else if (phaseAtStart === 'open') {
      // Every segment gets one attempt that starts after the recording has ended.
      waitingJobs.push(job);
    } else if (UNAVAILABLE_ERROR_CODES.includes(error.code)) {
      waitingJobs.length = 0;
    }
  }

  async function runJob(job) {
    const phaseAtStart = phase;
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    abortControllers.add(abortController);
    const [outcome] = await Promise.allSettled([job.transcribeSegment(abortController.signal)]);
    abortControllers.delete(abortController);
    clearTimeout(timeoutId);

    if (phase === 'closed') return;
    if (outcome.status === 'fulfilled') handleSuccess(job, outcome.value);
    else handleFailure(job, outcome.reason, phaseAtStart);
    startWaitingJobs();
  }

  function startWaitingJobs() {
    if (backoffTimeoutId === null) {
      waitingJobs.splice(0, MAX_CONCURRENT_REQUESTS - abortControllers.size).forEach(runJob);
    }
    if (phase === 'draining' && waitingJobs.length + abortControllers.size === 0) closeQueue();
  }

  /** `transcribeSegment(signal)` resolves to the text, and is called again for each attempt. */
  function addSegment(segmentIndex, transcribeSegment) {
    const job = { segmentIndex, transcribeSegment };
    incompleteJobs.add(job);
    waitingJobs.push(job);
    startWaitingJobs();
    if (waitingJobs.length > 0) markBehind();
  }

  function skipSegment(segmentIndex) {
    texts[segmentIndex] = '';
  }

  /** Call once, after the last segment. Resolves to `{ text, status }` and never rejects. */
  function drainQueue() {
    return new Promise((resolve) => {
      resolveResult = resolve;
      phase = 'draining';
      restartStallTimeout();
      endBackoff();
    });
  }

  return { addSegment, skipSegment, drainQueue };
}
