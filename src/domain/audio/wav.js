// Samples are copied in host byte order, which is WAV's little-endian on every supported CPU.
const HEADER_LENGTH = 44;
const SAMPLE_RATE_OFFSET = 24;
const BYTES_PER_SAMPLE = 2;

/** Returns a mono PCM16 WAV file that fills its whole backing buffer. */
export function encodeWav({ samples, sampleRate }) {
  const bytes = new Uint8Array(HEADER_LENGTH + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const textEncoder = new TextEncoder();
  bytes.set(textEncoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(textEncoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk length
  header.setUint16(20, 1, true); // Integer PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(SAMPLE_RATE_OFFSET, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(textEncoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, HEADER_LENGTH).set(samples);
  return bytes;
}

/**
 * Decodes the output of `encodeWav`. A truncated file yields the samples that it still holds, or
 * null when it holds none.
 */
export function decodeWav(bytes) {
  const sampleCount = Math.floor((bytes.length - HEADER_LENGTH) / BYTES_PER_SAMPLE);
  if (sampleCount <= 0) return null;
  // Copied, because `bytes` can be an unaligned view of a larger buffer.
  const { buffer } = new Uint8Array(bytes);
  return {
    samples: new Int16Array(buffer, HEADER_LENGTH, sampleCount),
    sampleRate: new DataView(buffer).getUint32(SAMPLE_RATE_OFFSET, true),
  };
}
