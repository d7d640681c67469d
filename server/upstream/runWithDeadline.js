import { finished } from 'node:stream';

import { ApiError } from '../errors.js';

/**
 * Runs `callUpstream(signal)`. The signal aborts after `timeoutMs`, or when the client that waits
 * for `reply` disconnects.
 */
export async function runWithDeadline({ reply, timeoutMs }, callUpstream) {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => {
    abortController.abort(
      new ApiError('UPSTREAM_TIMEOUT', `Model server did not respond within ${timeoutMs} ms`),
    );
  }, timeoutMs);
  // `request.signal` follows the request stream, which also closes when its body has been read.
  const removeDisconnectListener = finished(reply.raw, () => {
    abortController.abort(new ApiError('CLIENT_DISCONNECTED', 'Client closed the connection'));
  });

  try {
    return await callUpstream(abortController.signal);
  } catch (error) {
    throw abortController.signal.aborted ? abortController.signal.reason : error;
  } finally {
    clearTimeout(timeoutId);
    removeDisconnectListener();
  }
}
