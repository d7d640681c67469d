import { MAX_RECORDING_MS } from '../../src/domain/audio/recordingLimit.js';

export const FAKE_TRANSCRIPT =
  'Second bolus is running. Blood pressure 88 over 52, heart rate 118. Urine about 25 mL an hour. Denies chest pain. Still waiting on a step-down bed.';

const BUFFER_INTERVAL_MS = 100;
const WORD_INTERVAL_MS = 300;
const WORDS = FAKE_TRANSCRIPT.split(' ');
const FIRST_SENTENCE_WORDS = WORDS.slice(0, WORDS.findIndex((word) => word.endsWith('.')) + 1);

const OUTCOMES = {
  working: { words: WORDS, status: 'done' },
  failing: { words: FIRST_SENTENCE_WORDS, status: 'failed' },
  silent: { words: [], status: 'noSpeech' },
};

/** A fast syllable rhythm inside a slow phrase rhythm. */
function getSpeechLevel(elapsedMs) {
  const syllableLevel = Math.abs(Math.sin(elapsedMs / 130));
  const phraseLevel = 0.65 + 0.35 * Math.sin(elapsedMs / 470);
  return 0.1 + 0.85 * syllableLevel * phraseLevel;
}

/** Returns a Transcriber whose `mode` is "working", "failing" or "silent". It stores no audio. */
export function createFakeTranscriber({ mode = 'working' } = {}) {
  if (!OUTCOMES[mode]) {
    throw new Error(`mode must be one of ${Object.keys(OUTCOMES).join(', ')}; received "${mode}"`);
  }
  const { words, status } = OUTCOMES[mode];
  const durationsByUri = new Map();
  let currentAudioUri;
  let intervalId;

  function getResult(audioUri) {
    return { text: words.join(' '), status, durationMs: durationsByUri.get(audioUri) ?? 0 };
  }

  function emitWords(wordCount, onPartial) {
    const isBehind = mode === 'failing' && wordCount === words.length + 1;
    if (wordCount <= words.length || isBehind) {
      onPartial?.({ text: words.slice(0, wordCount).join(' '), isBehind });
    }
  }

  return {
    async start({ audioUri, onPartial, onProgress, onInterrupt }) {
      clearInterval(intervalId);
      currentAudioUri = audioUri;
      let elapsedMs = 0;
      intervalId = setInterval(() => {
        elapsedMs += BUFFER_INTERVAL_MS;
        durationsByUri.set(audioUri, elapsedMs);
        onProgress?.({ elapsedMs, level: mode === 'silent' ? 0 : getSpeechLevel(elapsedMs) });
        if (elapsedMs % WORD_INTERVAL_MS === 0) emitWords(elapsedMs / WORD_INTERVAL_MS, onPartial);
        if (elapsedMs >= MAX_RECORDING_MS) {
          clearInterval(intervalId);
          onInterrupt?.('limit');
        }
      }, BUFFER_INTERVAL_MS);
    },
    async stop() {
      clearInterval(intervalId);
      return getResult(currentAudioUri);
    },
    retry: async (audioUri) => getResult(audioUri),
  };
}
