import { ApiError } from '../errors.js';
import { createCallLimiter } from '../upstream/createCallLimiter.js';
import { runWithDeadline } from '../upstream/runWithDeadline.js';
import { createUploadLimiter } from './createUploadLimiter.js';
import { readWavDuration } from './readWavDuration.js';
import { removeNonSpeechMarkers } from './removeNonSpeechMarkers.js';

const WAV_MEDIA_TYPES = ['audio/wav', 'audio/wave', 'audio/x-wav', 'audio/vnd.wave'];
const MAX_DURATION_SECONDS = 300;
// Shorter audio holds no word, and model servers refuse it.
const MIN_DURATION_SECONDS = 0.1;

/** Fastify plugin for `POST /transcribe`. `speechModel` is null when none is configured. */
export async function registerTranscribeRoute(server, { config, speechModel }) {
  const runWithinLimits = createCallLimiter({
    maxConcurrentCalls: config.TRANSCRIBE_MAX_CONCURRENT_CALLS,
    maxDailyCalls: config.TRANSCRIBE_MAX_DAILY_CALLS,
  });
  const routeOptions = {
    bodyLimit: config.TRANSCRIBE_BODY_LIMIT_BYTES,
    config: {
      rateLimit: { max: config.TRANSCRIBE_RATE_LIMIT_PER_MINUTE },
      bodyLimitErrorCode: 'AUDIO_TOO_LONG',
    },
    preParsing: [
      assertSpeechModelConfigured,
      createUploadLimiter({ maxBufferedBytes: config.TRANSCRIBE_MAX_BUFFERED_BYTES }),
    ],
  };

  async function assertSpeechModelConfigured() {
    if (!speechModel) {
      throw new ApiError('STT_NOT_CONFIGURED', 'Transcription requires STT_BASE_URL and STT_MODEL');
    }
  }

  function requestTranscription(wav, reply) {
    return runWithDeadline({ reply, timeoutMs: config.TRANSCRIBE_TIMEOUT_MS }, (signal) =>
      speechModel.createTranscription({ wav, signal }),
    );
  }

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(WAV_MEDIA_TYPES, { parseAs: 'buffer' }, async (request, wav) => wav);

  server.post('/transcribe', routeOptions, async (request, reply) => {
    const durationSeconds = readWavDuration(request.body);
    if (durationSeconds > MAX_DURATION_SECONDS) {
      throw new ApiError('AUDIO_TOO_LONG', `Audio duration exceeds ${MAX_DURATION_SECONDS} s`);
    }
    if (durationSeconds < MIN_DURATION_SECONDS) {
      return { text: '' };
    }

    const text = await runWithinLimits(() => requestTranscription(request.body, reply));

    return { text: removeNonSpeechMarkers(text) };
  });
}
