const STATUS_BY_CODE = {
  INVALID_REQUEST: 400,
  NOT_FOUND: 404,
  RECORD_TOO_LONG: 413,
  AUDIO_TOO_LONG: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  RATE_LIMITED: 429,
  // Appears only in the log, because the client has already closed the connection.
  CLIENT_DISCONNECTED: 499,
  INTERNAL_ERROR: 500,
  INVALID_MODEL_OUTPUT: 502,
  UPSTREAM_ERROR: 502,
  UPSTREAM_BUSY: 503,
  SERVER_BUSY: 503,
  DAILY_LIMIT_REACHED: 503,
  STT_NOT_CONFIGURED: 503,
  UPSTREAM_TIMEOUT: 504,
};

/** `message` is sent and logged, so it must never quote a request or an upstream response. */
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}

function convertToApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    // Ajv's message names the field and the rule, not the value.
    return new ApiError('INVALID_REQUEST', error.message);
  }
  switch (error.statusCode) {
    case 400:
      return new ApiError('INVALID_REQUEST', 'Request URL or body is malformed');
    case 413:
      return new ApiError(
        request.routeOptions.config.bodyLimitErrorCode ?? 'RECORD_TOO_LONG',
        `Request body exceeds ${request.routeOptions.bodyLimit} bytes`,
      );
    case 415:
      return new ApiError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type is not supported by this route');
    default:
      return new ApiError('INTERNAL_ERROR', 'Internal server error');
  }
}

/** Omits the message of an unexpected error, because it can quote patient text. */
function getStackFrames(error) {
  const messageLineCount = String(error.message).split('\n').length;
  return String(error.stack).split('\n').slice(messageLineCount);
}

/** Logs any error without its input, and answers with `{ error: { code, message } }`. */
export function sendError(error, request, reply) {
  const { code, message, statusCode } = convertToApiError(error, request);
  if (code === 'INTERNAL_ERROR') {
    request.log.error({ code, errorName: error.name, stackFrames: getStackFrames(error) }, message);
  } else {
    request.log.warn({ code }, message);
  }
  return reply.code(statusCode).send({ error: { code, message } });
}
