import { createMemoryFileSystem } from '../../../dev/fakes/createMemoryFileSystem.js';
import { decodeWav } from '../../domain/audio/wav.js';
import { createAudioPlayer } from './createAudioPlayer.js';
import { createAudioStore } from './createAudioStore.js';

const AUDIO_URI = 'recordings/note-1';

let fileSystem, player, playAudioFile, releasePlayer, onEnd;

beforeEach(async () => {
  fileSystem = createMemoryFileSystem();
  const audioStore = createAudioStore(fileSystem);
  const writeSegment = audioStore.createSegmentWriter(AUDIO_URI);
  await writeSegment(0, { samples: Int16Array.of(1, 2), sampleRate: 16000 });
  await writeSegment(1, { samples: Int16Array.of(3), sampleRate: 16000 });
  onEnd = jest.fn();
  releasePlayer = jest.fn();
  playAudioFile = jest.fn().mockResolvedValue(releasePlayer);
  player = createAudioPlayer({ audioStore, playAudioFile });
});

test('plays all segments as one WAV', async () => {
  await player.play(AUDIO_URI);
  const bytes = await fileSystem.readFile(playAudioFile.mock.lastCall[0]);
  expect([...decodeWav(bytes).samples]).toEqual([1, 2, 3]);
});

test('stop during loading releases the player and deletes the cached WAV', async () => {
  await Promise.all([player.play(AUDIO_URI, { onEnd }), player.stop()]);
  expect(releasePlayer).toHaveBeenCalledTimes(1);
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(fileSystem.listFilePaths('cache/')).toEqual([]);
});

test('stop deletes the cached WAV of an earlier process', async () => {
  await fileSystem.writePlaybackFile(Uint8Array.of(1));
  await player.stop();
  expect(fileSystem.listFilePaths('cache/')).toEqual([]);
});

test('the end of the file ends the playback and deletes the cached WAV', async () => {
  await player.play(AUDIO_URI, { onEnd });
  await playAudioFile.mock.lastCall[1].onEnd();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(fileSystem.listFilePaths('cache/')).toEqual([]);
});

test('a second playback ends the first', async () => {
  await player.play(AUDIO_URI, { onEnd });
  await player.play(AUDIO_URI);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a player that cannot start rejects and leaves no cached WAV', async () => {
  playAudioFile.mockRejectedValue(new Error('Session is busy'));
  await expect(player.play(AUDIO_URI)).rejects.toThrow('Session is busy');
  expect(fileSystem.listFilePaths('cache/')).toEqual([]);
});

test('a missing recording rejects', async () => {
  await expect(player.play('recordings/other')).rejects.toThrow('no readable segment');
});
