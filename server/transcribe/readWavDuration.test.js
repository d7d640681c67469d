import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createChunk, createWav } from '../testing/createWav.js';
import { readWavDuration } from './readWavDuration.js';

for (const [description, options] of [
  ['a 16 kHz sample rate', {}],
  ['a 44.1 kHz sample rate', { sampleRate: 44_100 }],
  ['24-bit stereo at 48 kHz', { sampleRate: 48_000, channelCount: 2, bitsPerSample: 24 }],
  ['a leading chunk of odd size', { leadingChunks: [createChunk('JUNK', Buffer.alloc(27))] }],
  ['a chunk after the data', { trailingChunks: [createChunk('LIST', Buffer.alloc(4000))] }],
  ['a streamed data size of 0', { declaredDataSize: 0 }],
  ['a streamed data size of 0xffffffff', { declaredDataSize: 0xffffffff }],
]) {
  test(`reads the duration of a file with ${description}`, () => {
    assert.equal(readWavDuration(createWav({ durationSeconds: 3, ...options })), 3);
  });
}

for (const [description, body] of [
  ['an absent body', undefined],
  ['an empty body', Buffer.alloc(0)],
  ['another RIFF format', createChunk('RIFF', Buffer.from('WEBP'))],
  ['a truncated format chunk', createWav().subarray(0, 30)],
  ['a file without a data chunk', createWav().subarray(0, 36)],
  ['a sample rate of 0', createWav({ sampleRate: 0 })],
]) {
  test(`refuses ${description}`, () => {
    assert.throws(() => readWavDuration(body), { code: 'INVALID_REQUEST' });
  });
}
