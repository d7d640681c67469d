import { createFakeMicrophone } from '../../../dev/fakes/createFakeMicrophone.js';
import { emitSignal, synthesizeSignal } from '../../../dev/fakes/createFakeMicrophoneSignals.js';
import { createMemoryFileSystem } from '../../../dev/fakes/createMemoryFileSystem.js';
import { MAX_RECORDING_MS } from '../../domain/audio/recordingLimit.js';
import { ServiceError } from '../ServiceError.js';
import { createAudioStore } from './createAudioStore.js';
import { BUFFER_TIMEOUT_MS, MUTED_TIMEOUT_MS } from './createRecording.js';
import { createTranscriber } from './createTranscriber.js';

const AUDIO_URI = 'recordings/note-1';
const SENTENCE = synthesizeSignal();
const SILENCE = synthesizeSignal({ speechMs: 0, pauseMs: 5000 });

let microphone, fileSystem, audioStore, post, transcriber, options;

async function recordSignals(...signals) {
  await transcriber.start(options);
  for (const signal of signals) {
    emitSignal(microphone, signal);
    await jest.advanceTimersByTimeAsync(0);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  microphone = createFakeMicrophone();
  fileSystem = createMemoryFileSystem();
  audioStore = createAudioStore(fileSystem);
  post = jest.fn().mockResolvedValue({ text: 'word' });
  transcriber = createTranscriber({ microphone, audioStore, backendClient: { post } });
  options = {
    audioUri: AUDIO_URI,
    onPartial: jest.fn(),
    onProgress: jest.fn(),
    onInterrupt: jest.fn(),
  };
});

afterEach(() => jest.useRealTimers());

test('emits the whole text so far before stop', async () => {
  await recordSignals(SENTENCE, SENTENCE);
  expect(options.onPartial).toHaveBeenLastCalledWith({ text: 'word word', isBehind: false });
});

test("counts elapsed time at the buffer's sample rate", async () => {
  await transcriber.start(options);
  microphone.emitBuffer({ samples: new Float32Array(4800), sampleRate: 48000 });
  expect(options.onProgress.mock.calls).toEqual([[{ elapsedMs: 100, level: 0 }]]);
});

test('stop sends only the last words', async () => {
  await recordSignals(SENTENCE, synthesizeSignal({ speechMs: 330, pauseMs: 0 }));
  post.mockClear();
  expect(await transcriber.stop()).toEqual({ text: 'word word', status: 'done', durationMs: 3330 });
  expect(post).toHaveBeenCalledTimes(1);
});

test('writes a segment before posting it', async () => {
  post.mockImplementation(async () => ({ text: fileSystem.listFilePaths().join() }));
  await recordSignals(SENTENCE);
  expect((await transcriber.stop()).text).toBe(`${AUDIO_URI}/0.wav`);
});

test('a silent recording is not sent', async () => {
  await recordSignals(SILENCE);
  expect((await transcriber.stop()).status).toBe('noSpeech');
  expect(post).not.toHaveBeenCalled();
});

test('a silent recording is kept', async () => {
  await recordSignals(SILENCE);
  await transcriber.stop();
  expect(await audioStore.getDurationMs(AUDIO_URI)).toBe(5000);
});

test('retry sends every segment of a silent recording', async () => {
  await recordSignals(SILENCE);
  await transcriber.stop();
  expect((await transcriber.retry(AUDIO_URI)).text).toBe('word word word');
});

test('without a network, stop fails at once and keeps the audio', async () => {
  post.mockRejectedValue(new ServiceError('UNREACHABLE'));
  await recordSignals(SENTENCE, SENTENCE);
  expect((await transcriber.stop()).status).toBe('failed');
  expect(await audioStore.getDurationMs(AUDIO_URI)).toBe(6000);
});

test('the limit interrupts once and keeps exactly 5 minutes', async () => {
  await transcriber.start(options);
  emitSignal(microphone, synthesizeSignal({ repeatCount: 101, sampleRate: 1000 }), 1000);
  await transcriber.stop();
  expect(options.onInterrupt.mock.calls).toEqual([['limit']]);
  expect(await audioStore.getDurationMs(AUDIO_URI)).toBe(MAX_RECORDING_MS);
});

test.each([
  ['stop', [SENTENCE]],
  ['never start', []],
])('buffers that %s interrupt with noAudio', async (name, signals) => {
  await recordSignals(...signals);
  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS * 3);
  expect(options.onInterrupt.mock.calls).toEqual([['noAudio']]);
});

test('the zero samples of an Android call interrupt with noAudio', async () => {
  await recordSignals(SENTENCE, new Float32Array((MUTED_TIMEOUT_MS / 1000) * 16000));
  expect(options.onInterrupt.mock.calls).toEqual([['noAudio']]);
});

test('a long pause does not interrupt', async () => {
  await recordSignals(SENTENCE, SILENCE, SILENCE);
  expect(options.onInterrupt).not.toHaveBeenCalled();
});

describe('segments whose writes fail', () => {
  beforeEach(async () => {
    jest.spyOn(fileSystem, 'writeFile').mockRejectedValue(new Error('Disk is full'));
    await recordSignals(SENTENCE, SENTENCE);
  });

  test('interrupt once', () => {
    expect(options.onInterrupt.mock.calls).toEqual([['storage']]);
  });

  test('are still transcribed', async () => {
    expect(await transcriber.stop()).toMatchObject({ text: 'word word', status: 'done' });
  });
});

test('a microphone failure rejects start and allows another start', async () => {
  microphone.setMode('denied');
  await expect(transcriber.start(options)).rejects.toThrow('denied');
  microphone.setMode('allowed');
  await transcriber.start(options);
  expect(microphone.isStreaming()).toBe(true);
});

test('stop before start has resolved releases the microphone and all timers', async () => {
  await Promise.all([transcriber.start(options), transcriber.stop()]);
  expect(microphone.isStreaming()).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('stop resolves when the pending start rejects', async () => {
  microphone.setMode('denied');
  const [, outcome] = await Promise.allSettled([transcriber.start(options), transcriber.stop()]);
  expect(outcome.value).toEqual({ text: '', status: 'noSpeech', durationMs: 0 });
});

test('a new recording is independent of an outstanding stop', async () => {
  let resolveReply;
  post.mockReturnValueOnce(new Promise((resolve) => (resolveReply = resolve)));
  await recordSignals(SENTENCE);
  const firstStop = transcriber.stop();
  options.audioUri = 'recordings/note-2';
  await recordSignals(SENTENCE);
  expect((await transcriber.stop()).text).toBe('word');
  resolveReply({ text: 'first' });
  expect((await firstStop).text).toBe('first');
});

test('retry completes when a kill left the last file empty', async () => {
  await recordSignals(SENTENCE);
  await fileSystem.writeFile(`${AUDIO_URI}/1.wav`, new Uint8Array());
  expect(await transcriber.retry(AUDIO_URI)).toMatchObject({ text: 'word', status: 'done' });
});

test.each(['listDirectory', 'readFile'])('retry fails when %s rejects', async (methodName) => {
  await recordSignals(SENTENCE);
  jest.spyOn(fileSystem, methodName).mockRejectedValue(new Error('I/O error'));
  expect((await transcriber.retry(AUDIO_URI)).status).toBe('failed');
});
