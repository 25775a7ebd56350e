const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const TRANSIENT_CODES = [
  'network_error',
  'timeout',
  'internal_error',
  'service_unavailable',
  'rate_limit_exceeded',
];

/** A failed call. `code` is one of the server's error codes, `network_error` or `timeout`. */
export class RequestError extends Error {
  constructor({ code, message, fields }) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.fields = fields;
    /** True if the same call can succeed later. */
    this.isTransient = TRANSIENT_CODES.includes(code);
  }
}

export function convertAxiosError({ code, message, response }) {
  if (response) {
    // A HEAD response and a proxy's error page have no error object.
    const fallbackCode = response.status >= 500 ? 'service_unavailable' : 'unknown';
    return new RequestError(response.data?.error ?? { code: fallbackCode, message });
  }
  return new RequestError({
    code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'network_error',
    message,
  });
}

/** Records `error` unless it is a RequestError, which is no defect of the app. */
export function reportUnexpectedError(crashReporter, error) {
  if (!(error instanceof RequestError)) {
    crashReporter.recordError(error);
  }
}
