import { createMemoryFileSystem } from '../../../dev/fakes/createMemoryFileSystem.js';
import { createAudioStore } from './createAudioStore.js';

const ONE_SECOND_SEGMENT = { samples: new Int16Array(16000), sampleRate: 16000 };

let fileSystem, audioStore, audioUri, writeSegment;

beforeEach(() => {
  fileSystem = createMemoryFileSystem();
  audioStore = createAudioStore(fileSystem);
  audioUri = audioStore.createAudioUri('note-1');
  writeSegment = audioStore.createSegmentWriter(audioUri);
});

test('lists a recording by its relative URI after a restart', async () => {
  await writeSegment(0, ONE_SECOND_SEGMENT);
  expect(await createAudioStore(fileSystem).listAudioUris()).toEqual(['recordings/note-1']);
});

test('lists segments in numeric order', async () => {
  for (const segmentIndex of [10, 2]) await writeSegment(segmentIndex, ONE_SECOND_SEGMENT);
  expect(await audioStore.listSegmentIndexes(audioUri)).toEqual([2, 10]);
});

test('the duration of a missing recording is 0', async () => {
  expect(await audioStore.getDurationMs(audioUri)).toBe(0);
});

test('the duration omits an empty segment file', async () => {
  await writeSegment(0, ONE_SECOND_SEGMENT);
  await fileSystem.writeFile(`${audioUri}/1.wav`, new Uint8Array());
  expect(await audioStore.getDurationMs(audioUri)).toBe(1000);
});

test('a write that starts after the deletion leaves no file', async () => {
  await audioStore.deleteRecording(audioUri);
  await writeSegment(0, ONE_SECOND_SEGMENT);
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('a write in progress during the deletion leaves no file', async () => {
  const { writeFile } = fileSystem;
  fileSystem.writeFile = (path, bytes) =>
    new Promise(setImmediate).then(() => writeFile(path, bytes));
  await Promise.all([writeSegment(0, ONE_SECOND_SEGMENT), audioStore.deleteRecording(audioUri)]);
  expect(fileSystem.listFilePaths()).toEqual([]);
});
