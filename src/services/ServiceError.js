/** A failed service call. It carries no request or response data, so it is safe to log. */
export class ServiceError extends Error {
  /** @param {string} code `UNREACHABLE`, or the backend's error code. */
  constructor(code) {
    super(`Service call failed with code ${code}`);
    this.name = 'ServiceError';
    this.code = code;
  }
}
