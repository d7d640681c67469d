import { padSegment } from '../../domain/audio/pcm.js';
import { encodeWav } from '../../domain/audio/wav.js';
import { ServiceError } from '../ServiceError.js';

// Speech models reject less than 100 ms of audio, and a final segment can be shorter.
const MIN_UPLOAD_MS = 200;

/** Resolves to the transcript of `segment`. */
export async function postSegment(backendClient, segment, signal) {
  const { buffer } = encodeWav(padSegment(segment, MIN_UPLOAD_MS));
  const headers = { 'Content-Type': 'audio/wav' };
  const response = await backendClient.post('/transcribe', buffer, { signal, headers });
  // A captive portal answers 200 with HTML, which must not count as an empty transcript.
  if (typeof response?.text !== 'string') throw new ServiceError('UNREACHABLE');
  return response.text.trim();
}
