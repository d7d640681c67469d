import { ApiError } from '../errors.js';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MIN_FORMAT_CHUNK_BYTES = 16;
// Bounds the scan of a body that consists of millions of empty chunks.
const MAX_CHUNK_COUNT = 1000;
// PCM, IEEE float, A-law, µ-law and extensible: one block holds one sample of each channel.
const UNCOMPRESSED_FORMAT_TAGS = [1, 3, 6, 7, 0xfffe];

function readChunkId(wav, offset) {
  return wav.toString('latin1', offset, offset + 4);
}

function readChunks(wav) {
  const chunks = [];
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= wav.length && chunks.length < MAX_CHUNK_COUNT) {
    const id = readChunkId(wav, offset);
    const declaredSize = wav.readUInt32LE(offset + 4);
    // A streaming encoder writes 0 or a maximum as the data size; the data then ends with the file.
    const size = id === 'data' && declaredSize === 0 ? wav.length : declaredSize;
    const contentOffset = offset + CHUNK_HEADER_BYTES;
    chunks.push({ id, content: wav.subarray(contentOffset, contentOffset + size) });
    offset = contentOffset + size + (size % 2);
  }
  return chunks;
}

function readBytesPerSecond(format) {
  const formatTag = format.readUInt16LE(0);
  const sampleRate = format.readUInt32LE(4);
  const averageBytesPerSecond = format.readUInt32LE(8);
  const blockAlign = format.readUInt16LE(12);
  return UNCOMPRESSED_FORMAT_TAGS.includes(formatTag)
    ? sampleRate * blockAlign
    : averageBytesPerSecond;
}

/** Returns the duration in seconds of the WAV file in the buffer `wav`, or throws INVALID_REQUEST. */
export function readWavDuration(wav) {
  if (!wav || readChunkId(wav, 0) !== 'RIFF' || readChunkId(wav, 8) !== 'WAVE') {
    throw new ApiError('INVALID_REQUEST', 'Request body has no RIFF/WAVE header');
  }
  const chunks = readChunks(wav);
  const format = chunks.find(({ id }) => id === 'fmt ')?.content;
  const data = chunks.find(({ id }) => id === 'data')?.content;
  if (!format || format.length < MIN_FORMAT_CHUNK_BYTES || !data) {
    throw new ApiError('INVALID_REQUEST', 'WAV file lacks a complete "fmt " or "data" chunk');
  }
  const bytesPerSecond = readBytesPerSecond(format);
  if (bytesPerSecond === 0) {
    throw new ApiError('INVALID_REQUEST', 'WAV file declares a data rate of 0 bytes per second');
  }
  return data.length / bytesPerSecond;
}
