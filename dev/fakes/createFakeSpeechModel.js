// It holds no number or finding, because the app parses a transcript as clinical text.
const STAND_IN_TEXT = '(Stand-in text for development, not your words.)';

/** Stands in for the server's `createSpeechModel`, returning the same text for any audio. */
export function createFakeSpeechModel() {
  async function createTranscription() {
    return STAND_IN_TEXT;
  }

  return { createTranscription };
}
