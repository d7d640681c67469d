import { ApiError } from '../errors.js';
import { assertUpstreamSuccess, createUpstreamClient } from './createUpstreamClient.js';

/**
 * Returns a client for an OpenAI-compatible transcription endpoint. `createTranscription` takes a
 * WAV file as a buffer and resolves with the model's text.
 */
export function createSpeechModel(config) {
  const client = createUpstreamClient({ baseUrl: config.STT_BASE_URL, apiKey: config.STT_API_KEY });

  async function createTranscription({ wav, signal }) {
    // No `prompt` field: on silence, Whisper models repeat it as if it had been spoken.
    const form = new FormData();
    form.set('file', new Blob([wav], { type: 'audio/wav' }), 'audio.wav');
    form.set('model', config.STT_MODEL);
    form.set('language', 'en');
    form.set('response_format', 'json');

    const { status, data } = await client.post('/audio/transcriptions', form, { signal });
    if (status === 413) {
      throw new ApiError('AUDIO_TOO_LONG', "Audio exceeds the model server's size limit");
    }
    assertUpstreamSuccess(status);
    if (typeof data?.text !== 'string') {
      throw new ApiError('INVALID_MODEL_OUTPUT', 'Model output has no "text" string');
    }
    return data.text;
  }

  return { createTranscription };
}
