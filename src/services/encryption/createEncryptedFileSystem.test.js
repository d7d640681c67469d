import { createTestServices } from '../../../test/createTestStore.js';

const AUDIO_URI = 'recordings/note-1';
const SEGMENT_PATH = `${AUDIO_URI}/0.wav`;
const SEGMENT = { samples: new Int16Array(100).fill(7), sampleRate: 16000 };

let audioStore, fileSystem, encryption;

beforeEach(async () => {
  ({ audioStore, fileSystem, encryption } = createTestServices());
  await encryption.createKey();
  await audioStore.createSegmentWriter(AUDIO_URI)(0, SEGMENT);
});

test('a segment reads back unchanged', async () => {
  expect(await audioStore.readSegment(AUDIO_URI, 0)).toEqual(SEGMENT);
});

test('a segment file holds no plain samples', async () => {
  const content = Buffer.from(await fileSystem.readFile(SEGMENT_PATH));
  expect(content.includes(Buffer.from(SEGMENT.samples.buffer, 0, 16))).toBe(false);
});

test.each([0, 5, 28, 200])('a file truncated to %i bytes has no samples', async (byteLength) => {
  const bytes = await fileSystem.readFile(SEGMENT_PATH);
  await fileSystem.writeFile(SEGMENT_PATH, bytes.slice(0, byteLength));
  expect(await audioStore.readSegment(AUDIO_URI, 0)).toBeNull();
});

test('a read before the key is loaded rejects instead of reading as empty', async () => {
  const services = createTestServices({ fileSystem });
  await expect(services.audioStore.readSegment(AUDIO_URI, 0)).rejects.toThrow('No encryption key');
});
