import fc from 'fast-check';

import { synthesizeSignal } from '../../../dev/fakes/createFakeMicrophoneSignals.js';
import { createSegmenter } from './createSegmenter.js';
import { concatenateSegments, convertToPcm16, getSegmentDurationMs } from './pcm.js';

function segmentBuffers(buffers, sampleRate = 16000) {
  const segments = [];
  const segmenter = createSegmenter(sampleRate, (segment) => segments.push(segment));
  buffers.forEach(segmenter.appendSamples);
  segmenter.flushSamples();
  return segments;
}

function hasSameSamples(segments, signal) {
  const actualBytes = Buffer.from(concatenateSegments(segments).samples.buffer);
  return actualBytes.equals(Buffer.from(convertToPcm16(signal).buffer));
}

describe.each([
  ['at 16 kHz', {}],
  ['at 44.1 kHz', { sampleRate: 44100 }],
  ['at 48 kHz', { sampleRate: 48000 }],
  ['with the input at -30 dB', { speechAmplitude: 0.0095, noiseAmplitude: 0.00006 }],
  ['with only the speech at -30 dB', { speechAmplitude: 0.0095 }],
  ['over steady noise as loud as the speech', { noiseAmplitude: 0.26 }],
])('%s', (name, options) => {
  const signal = synthesizeSignal({ ...options, repeatCount: 4 });
  const segments = segmentBuffers([signal], options.sampleRate);

  test('keeps every sample once', () => {
    expect(hasSameSamples(segments, signal)).toBe(true);
  });

  test('skips only the final pause', () => {
    expect(segments.map(({ isSilent }) => isSilent)).toEqual([false, false, false, false, true]);
  });

  test('cuts inside the pauses', () => {
    let endMs = 0;
    for (const segment of segments.slice(0, -1)) {
      endMs += getSegmentDurationMs(segment);
      expect(endMs % 3000).toBeGreaterThanOrEqual(2400);
    }
  });
});

test('keeps every sample once for any buffer boundaries', () => {
  const signal = synthesizeSignal({ speechMs: 2413, repeatCount: 2 });
  const property = fc.property(fc.array(fc.nat(signal.length)), (offsets) => {
    const starts = [0, ...offsets].sort((first, second) => first - second);
    const buffers = starts.map((start, index) => signal.subarray(start, starts[index + 1]));
    expect(hasSameSamples(segmentBuffers(buffers), signal)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

test('sends speech without pauses in segments of at most 10 s', () => {
  const signal = synthesizeSignal({ speechMs: 35000, pauseMs: 0 });
  const sentSegments = segmentBuffers([signal]).filter(({ isSilent }) => !isSilent);
  expect(hasSameSamples(sentSegments, signal)).toBe(true);
  expect(Math.max(...sentSegments.map(getSegmentDurationMs))).toBeLessThanOrEqual(10000);
});

test.each([0, 0.0001, 0.2])('noise of amplitude %d alone is silent', (noiseAmplitude) => {
  const segments = segmentBuffers([
    synthesizeSignal({ speechMs: 0, pauseMs: 9000, noiseAmplitude }),
  ]);
  expect(segments.map(({ isSilent }) => isSilent)).toEqual([true, true, true, true, true]);
});

test('sends low-amplitude speech that follows louder noise', () => {
  const noise = synthesizeSignal({ speechMs: 0, pauseMs: 14000, noiseAmplitude: 0.2 });
  const quietSpeech = synthesizeSignal({ speechMs: 500, pauseMs: 300, speechAmplitude: 0.01 });
  expect(segmentBuffers([noise, quietSpeech]).at(-1).isSilent).toBe(false);
});

describe.each([1, 0.01])('the level at input gain %d', (gain) => {
  const amplitudes = { speechAmplitude: 0.3 * gain, noiseAmplitude: 0.002 * gain };
  const silence = synthesizeSignal({ ...amplitudes, speechMs: 0 });
  const speech = synthesizeSignal({ ...amplitudes, pauseMs: 0 });

  function measureLevel(buffers) {
    const segmenter = createSegmenter(16000, () => {});
    buffers.forEach(segmenter.appendSamples);
    return segmenter.getLevel();
  }

  test('is low in silence', () => {
    expect(measureLevel([silence])).toBeLessThan(0.1);
  });

  test('is high in speech', () => {
    expect(measureLevel([silence, speech])).toBeGreaterThan(0.8);
  });
});
