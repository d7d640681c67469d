import { finished } from 'node:stream';

import { ApiError } from '../errors.js';

/**
 * Runs `callUpstream(signal)`. The signal aborts after `timeoutMs`, or when the client that waits
 * for `reply` disconnects.
 */
export async function runWithDeadline({ reply, timeoutMs }, callUpstream) {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(
      new ApiError('UPSTREAM_TIMEOUT', `Model server did not respond within ${timeoutMs} ms`),
    );
  }, timeoutMs);
  // `request.signal` follows the request stream, which also closes when its body has been read.
  const removeDisconnectListener = finished(reply.raw, () => {
    controller.abort(new ApiError('CLIENT_DISCONNECTED', 'Client closed the connection'));
  });

  try {
    return await callUpstream(controller.signal);
  } catch (error) {
    throw controller.signal.aborted ? controller.signal.reason : error;
  } finally {
    clearTimeout(timer);
    removeDisconnectListener();
  }
}
