import { ERROR_STATUS_BY_CODE } from '@wiama/common/errorCodes.js';
import { isConnectionError } from '../database/isConnectionError.js';

/** An error that the client may see, over HTTP or in a socket ack. */
export class ApiError extends Error {
  /**
   * @param {string} code A key of ERROR_STATUS_BY_CODE.
   * @param {string} message Technical English. It never contains a member's text.
   * @param {Record<string, string>} [fields] A validation code for each invalid field.
   */
  constructor(code, message, fields) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS_BY_CODE[code];
    this.fields = fields;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A `rate_limit_exceeded` error whose HTTP response has `retryAfterSeconds` in Retry-After. */
export class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    super('rate_limit_exceeded', message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `error` if it is an ApiError. Otherwise logs it and returns one without its details. */
export function convertToApiError(error, logger) {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionError(error)) {
    logger.warn({ err: error }, 'Connection error');
    return new ApiError('service_unavailable', 'The database or the storage is unavailable');
  }
  logger.error({ err: error }, 'Unexpected error');
  return new ApiError('internal_error', 'The server failed to process the request');
}
