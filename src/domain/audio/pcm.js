// A segment is mono PCM16 audio: `{ samples: Int16Array, sampleRate }`.
import sumBy from 'lodash/sumBy.js';

const MAX_PCM16_VALUE = 32767;

export function convertToPcm16(floatSamples) {
  const samples = new Int16Array(floatSamples.length);
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = Math.round(Math.max(-1, Math.min(1, floatSamples[index])) * MAX_PCM16_VALUE);
  }
  return samples;
}

export function getSegmentDurationMs({ samples, sampleRate }) {
  return (samples.length * 1000) / sampleRate;
}

/** `segments` must be non-empty and share one sample rate. */
export function concatenateSegments(segments) {
  const samples = new Int16Array(sumBy(segments, (segment) => segment.samples.length));
  let offset = 0;
  for (const segment of segments) {
    samples.set(segment.samples, offset);
    offset += segment.samples.length;
  }
  return { samples, sampleRate: segments[0].sampleRate };
}

/** Appends zeros to a segment that is shorter than `minDurationMs`. */
export function padSegment(segment, minDurationMs) {
  const paddingLength =
    Math.ceil((segment.sampleRate * minDurationMs) / 1000) - segment.samples.length;
  if (paddingLength <= 0) return segment;
  return concatenateSegments([segment, { samples: new Int16Array(paddingLength) }]);
}
