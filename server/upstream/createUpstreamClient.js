import axios from 'axios';

import { ApiError } from '../errors.js';

const MAX_RESPONSE_BYTES = 1_048_576;
const BUSY_STATUSES = [429, 503];

/**
 * Returns an HTTP client for one model server. `post` resolves with `{ status, data }` for every
 * HTTP status, and never retries.
 */
export function createUpstreamClient({ baseUrl, apiKey }) {
  const requestOptions = {
    baseURL: baseUrl,
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    // Patient text and the key go to `baseUrl` only: not to a redirect target or to HTTP_PROXY.
    maxRedirects: 0,
    proxy: false,
    maxContentLength: MAX_RESPONSE_BYTES,
    validateStatus: null,
  };

  async function post(path, body, { signal }) {
    try {
      const { status, data } = await axios.post(path, body, { ...requestOptions, signal });
      return { status, data };
    } catch (error) {
      // An axios error holds the request body and the key, so only its code is kept.
      throw new ApiError('UPSTREAM_ERROR', `Model server request failed with ${error.code}`);
    }
  }

  return { post };
}

/** Throws unless `status` is 200. An upstream error body can quote patient text, so it is unused. */
export function assertUpstreamSuccess(status) {
  if (status !== 200) {
    const code = BUSY_STATUSES.includes(status) ? 'UPSTREAM_BUSY' : 'UPSTREAM_ERROR';
    throw new ApiError(code, `Model server responded with status ${status}`);
  }
}
