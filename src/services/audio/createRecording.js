import noop from 'lodash/noop.js';

import { createSegmenter } from '../../domain/audio/createSegmenter.js';
import { MAX_RECORDING_MS } from '../../domain/audio/recordingLimit.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createTranscriptionQueue } from './createTranscriptionQueue.js';

export const BUFFER_TIMEOUT_MS = 3000;
// During a call Android keeps delivering buffers, with every sample set to zero.
export const MUTED_TIMEOUT_MS = 5000;

/**
 * One recording's pipeline: microphone buffers, segments, files, transcription requests. Waiting
 * segments are read back by `transcribeSegment(segmentIndex, signal)`, so none is kept in memory.
 */
export function createRecording({
  writeSegment,
  transcribeSegment,
  onPartial,
  onProgress = noop,
  onInterrupt = noop,
}) {
  const queue = createTranscriptionQueue(onPartial);
  const enqueueStep = createSerialQueue();
  let segmenter = null;
  let segmentCount = 0;
  let sampleCount = 0;
  let elapsedMs = 0;
  let lastSignalMs = 0;
  let bufferTimeoutId = null;
  let canInterrupt = true;
  let isCapturing = true;

  function reportInterruption(reason) {
    if (!canInterrupt) return;
    canInterrupt = false;
    onInterrupt(reason);
  }

  async function storeSegment(segmentIndex, segment) {
    // After a failed write the audio store serves the segment from memory, so it is still sent.
    await writeSegment(segmentIndex, segment).catch(() => reportInterruption('storage'));
    if (segment.isSilent) queue.skipSegment(segmentIndex);
    else queue.addSegment(segmentIndex, (signal) => transcribeSegment(segmentIndex, signal));
  }

  function handleSegment(segment) {
    const segmentIndex = segmentCount;
    segmentCount += 1;
    enqueueStep(() => storeSegment(segmentIndex, segment));
  }

  function endCapture() {
    isCapturing = false;
    clearTimeout(bufferTimeoutId);
    segmenter?.flushSamples();
  }

  function interruptCapture(reason) {
    endCapture();
    reportInterruption(reason);
  }

  function restartBufferTimeout() {
    clearTimeout(bufferTimeoutId);
    if (!isCapturing) return;
    bufferTimeoutId = setTimeout(() => interruptCapture('noAudio'), BUFFER_TIMEOUT_MS);
  }

  function appendBuffer({ samples, sampleRate }) {
    if (!isCapturing) return;
    // Both platforms fix `sampleRate` when the stream starts.
    segmenter ??= createSegmenter(sampleRate, handleSegment);
    const maxSampleCount = (MAX_RECORDING_MS / 1000) * sampleRate;
    const acceptedSamples = samples.subarray(0, maxSampleCount - sampleCount);
    segmenter.appendSamples(acceptedSamples);
    sampleCount += acceptedSamples.length;
    elapsedMs = Math.round((sampleCount * 1000) / sampleRate);
    if (samples.some((sample) => sample !== 0)) lastSignalMs = elapsedMs;
    restartBufferTimeout();
    onProgress({ elapsedMs, level: segmenter.getLevel() });
    if (sampleCount >= maxSampleCount) interruptCapture('limit');
    else if (elapsedMs - lastSignalMs >= MUTED_TIMEOUT_MS) interruptCapture('noAudio');
  }

  async function finishRecording() {
    canInterrupt = false;
    endCapture();
    return { ...(await enqueueStep(queue.drainQueue)), durationMs: elapsedMs };
  }

  return { appendBuffer, restartBufferTimeout, finishRecording };
}
