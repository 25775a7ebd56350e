import { ERROR_STATUS_BY_CODE } from '@wiama/common/errorCodes.js';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const TRANSIENT_CODES = [
  'network_error',
  'timeout',
  'internal_error',
  'service_unavailable',
  'rate_limit_exceeded',
  // A queued message must stay queued until the app is updated.
  'app_update_required',
];
const FALLBACK_CODE_BY_STATUS = { 426: 'app_update_required', 429: 'rate_limit_exceeded' };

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

/** The failure of a call whose account has signed out. No toast shows it. */
export class SignedOutError extends RequestError {
  constructor() {
    super({ code: 'unauthorized', message: 'The account that made this call has signed out' });
    this.name = 'SignedOutError';
  }
}

function convertErrorResponse({ status, data }, message) {
  if (Object.hasOwn(ERROR_STATUS_BY_CODE, data?.error?.code)) {
    return new RequestError(data.error);
  }
  // A HEAD response and a proxy's error page have no code, and a newer server has other codes.
  const code =
    status >= 500 ? 'service_unavailable' : (FALLBACK_CODE_BY_STATUS[status] ?? 'unknown');
  return new RequestError({ code, message });
}

export function convertAxiosError({ code, message, response }) {
  if (response) {
    return convertErrorResponse(response, message);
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
