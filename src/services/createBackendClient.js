import axios from 'axios';

import { ServiceError } from './ServiceError.js';

/** The app's only network client. `post` resolves to the response body or throws ServiceError. */
export function createBackendClient(apiUrl) {
  async function post(path, body, { signal, headers } = {}) {
    try {
      const response = await axios.post(path, body, { baseURL: apiUrl, signal, headers });
      return response.data;
    } catch (error) {
      // The axios error holds the request body, so it is not attached as the cause.
      throw new ServiceError(error.response?.data?.error?.code ?? 'UNREACHABLE');
    }
  }

  return { post };
}
