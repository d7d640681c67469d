import { createFakeTranscriber, FAKE_TRANSCRIPT } from './createFakeTranscriber.js';

const FIRST_SENTENCE = 'Second bolus is running.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['working', { text: FAKE_TRANSCRIPT, isBehind: false }, FAKE_TRANSCRIPT, 'done'],
  ['failing', { text: FIRST_SENTENCE, isBehind: true }, FIRST_SENTENCE, 'failed'],
  ['silent', undefined, '', 'noSpeech'],
])('mode %s', (mode, expectedPartial, text, status) => {
  let transcriber, onPartial;

  beforeEach(async () => {
    onPartial = jest.fn();
    transcriber = createFakeTranscriber({ mode });
    await transcriber.start({ audioUri: 'recordings/note-1', onPartial });
    jest.advanceTimersByTime(20000);
  });

  test('emits its words on a timer', () => {
    expect(onPartial.mock.lastCall?.[0]).toEqual(expectedPartial);
  });

  test(`stops with status ${status}`, async () => {
    expect(await transcriber.stop()).toEqual({ text, status, durationMs: 20000 });
  });
});
