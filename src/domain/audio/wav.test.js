import { decodeWav, encodeWav } from './wav.js';

const SEGMENT = { samples: Int16Array.of(1, -2), sampleRate: 16000 };

test('encodes the canonical mono PCM16 layout', () => {
  expect(Buffer.from(encodeWav(SEGMENT)).toString('hex')).toBe(
    '524946462800000057415645666d74201000000001000100803e0000007d00000200100064617461040000000100feff',
  );
});

test.each([
  [48, SEGMENT],
  [47, { samples: Int16Array.of(1), sampleRate: 16000 }],
  [20, null],
  [0, null],
])('decodes the whole samples in the first %d bytes', (byteCount, expectedSegment) => {
  expect(decodeWav(encodeWav(SEGMENT).subarray(0, byteCount))).toEqual(expectedSegment);
});
