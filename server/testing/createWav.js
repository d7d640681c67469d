export function createChunk(id, content, declaredSize = content.length) {
  const header = Buffer.alloc(8, id);
  header.writeUInt32LE(declaredSize, 4);
  return Buffer.concat([header, content, Buffer.alloc(content.length % 2)]);
}

/** Returns a PCM WAV file. `leadingChunks` precede the format, `trailingChunks` follow the data. */
export function createWav({
  durationSeconds = 2,
  sampleRate = 16_000,
  channelCount = 1,
  bitsPerSample = 16,
  declaredDataSize,
  leadingChunks = [],
  trailingChunks = [],
} = {}) {
  const blockAlign = (channelCount * bitsPerSample) / 8;
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * blockAlign, 8);
  format.writeUInt16LE(blockAlign, 12);
  format.writeUInt16LE(bitsPerSample, 14);
  const data = Buffer.alloc(Math.round(durationSeconds * sampleRate) * blockAlign, 'samples');
  const chunks = [
    ...leadingChunks,
    createChunk('fmt ', format),
    createChunk('data', data, declaredDataSize),
    ...trailingChunks,
  ];
  return createChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]));
}
