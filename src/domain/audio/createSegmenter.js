import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';

import { createLoudnessMeter, estimateNoiseFloorDb, FRAME_MS } from './createLoudnessMeter.js';
import { concatenateSegments, convertToPcm16 } from './pcm.js';

const MIN_SEGMENT_FRAME_COUNT = 2000 / FRAME_MS;
const MAX_SEGMENT_FRAME_COUNT = 10000 / FRAME_MS;
const PAUSE_FRAME_COUNT = 500 / FRAME_MS;
// The end of a pause opens the next segment, because it can hold the soft onset of a word.
const PRE_ROLL_FRAME_COUNT = 200 / FRAME_MS;
const FORCED_CUT_SEARCH_FRAME_COUNT = 3000 / FRAME_MS;
const SILENCE_MARGIN_DB = 3;
// A pause stays within this fraction of the range from the noise floor to the segment's peak.
const PAUSE_RANGE_FRACTION = 0.25;

function listLoudnessDb(frames) {
  return frames.map((frame) => frame.loudnessDb);
}

/**
 * Cuts a stream of float samples into consecutive segments, and calls
 * `onSegment({ samples, sampleRate, isSilent })` for each. Every sample is in exactly one segment.
 */
export function createSegmenter(sampleRate, onSegment) {
  const meter = createLoudnessMeter(sampleRate);
  const frameBuffer = new Float32Array(Math.floor((sampleRate * FRAME_MS) / 1000));
  const frames = [];
  let bufferedSampleCount = 0;

  function closeFrame() {
    const floatSamples = frameBuffer.subarray(0, bufferedSampleCount);
    const loudnessDb = meter.measureFrameDb(floatSamples);
    frames.push({ samples: convertToPcm16(floatSamples), sampleRate, loudnessDb });
    bufferedSampleCount = 0;
  }

  function emitSegment(frameCount) {
    const segmentFrames = frames.splice(0, frameCount);
    const framesDb = listLoudnessDb(segmentFrames);
    // The lower floor is used, so that a change in background noise causes a send, not a skip.
    const floorDb = Math.min(meter.getNoiseFloorDb(), estimateNoiseFloorDb(framesDb));
    const isSilent = Math.max(...framesDb) <= floorDb + SILENCE_MARGIN_DB;
    onSegment({ ...concatenateSegments(segmentFrames), isSilent });
  }

  function isInPause() {
    const framesDb = listLoudnessDb(frames);
    const floorDb = meter.getNoiseFloorDb();
    const rangeDb = Math.max(...framesDb) - floorDb;
    const marginDb = Math.max(SILENCE_MARGIN_DB, rangeDb * PAUSE_RANGE_FRACTION);
    return Math.max(...framesDb.slice(-PAUSE_FRAME_COUNT)) <= floorDb + marginDb;
  }

  function findQuietestBoundaryIndex() {
    return minBy(range(frames.length - FORCED_CUT_SEARCH_FRAME_COUNT, frames.length), (index) =>
      Math.max(frames[index - 1].loudnessDb, frames[index].loudnessDb),
    );
  }

  function emitSegmentIfComplete() {
    const cutIndex = frames.length - PRE_ROLL_FRAME_COUNT;
    if (cutIndex >= MIN_SEGMENT_FRAME_COUNT && isInPause()) {
      emitSegment(cutIndex);
    } else if (frames.length >= MAX_SEGMENT_FRAME_COUNT) {
      emitSegment(findQuietestBoundaryIndex());
    }
  }

  function appendSamples(samples) {
    let offset = 0;
    while (offset < samples.length) {
      const chunk = samples.subarray(offset, offset + frameBuffer.length - bufferedSampleCount);
      frameBuffer.set(chunk, bufferedSampleCount);
      bufferedSampleCount += chunk.length;
      offset += chunk.length;
      if (bufferedSampleCount === frameBuffer.length) {
        closeFrame();
        emitSegmentIfComplete();
      }
    }
  }

  function flushSamples() {
    if (bufferedSampleCount > 0) closeFrame();
    if (frames.length > 0) emitSegment(frames.length);
  }

  return { appendSamples, flushSamples, getLevel: meter.getLevel };
}
