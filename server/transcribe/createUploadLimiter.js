import { finished, Transform } from 'node:stream';

import { ApiError } from '../errors.js';

// The app's largest segment, 10 s of 16-bit mono at 48 kHz, is smaller.
const LARGE_UPLOAD_BYTES = 1_048_576;

/**
 * Returns a `preParsing` hook that limits the body bytes of all open requests to
 * `maxBufferedBytes`. A large upload is refused at half of that, which reserves the rest for
 * dictation segments. It counts received bytes, because Content-Length can be absent.
 */
export function createUploadLimiter({ maxBufferedBytes }) {
  let bufferedBytes = 0;

  return async function limitUpload(request, reply, payload) {
    let uploadBytes = 0;

    function countChunk(chunk, encoding, callback) {
      const isLargeUpload = uploadBytes + chunk.length > LARGE_UPLOAD_BYTES;
      const limitBytes = isLargeUpload ? maxBufferedBytes / 2 : maxBufferedBytes;
      if (bufferedBytes + chunk.length > limitBytes) {
        callback(new ApiError('SERVER_BUSY', `Limit of ${limitBytes} buffered bytes reached`));
        return;
      }
      uploadBytes += chunk.length;
      bufferedBytes += chunk.length;
      callback(null, chunk);
    }

    const countedPayload = new Transform({ transform: countChunk });
    // Fastify reads no body of an unsupported type, and then has no listener for a stream error.
    countedPayload.once('resume', () => payload.pipe(countedPayload));
    finished(reply.raw, () => {
      countedPayload.destroy();
      bufferedBytes -= uploadBytes;
    });
    return countedPayload;
  };
}
