import { APP_VERSION_HEADER } from '@wiama/common/appVersion.js';
import { ApiError } from './ApiError.js';

export const APP_VERSION_PATTERN = /^\d{1,9}\.\d{1,9}\.\d{1,9}$/;
/** The only release that does not report its version. */
export const FIRST_APP_VERSION = '1.0.0';

// A member whose phone cannot run a newer app can still sign in, export and delete the account.
const EXEMPT_ROUTE_PATTERNS = [/^\w+ \/(health|legal|auth|me\/export)(\/|$)/, /^DELETE \/me$/];

// Numeric collation orders 1.10.0 after 1.9.0.
const versionCollator = new Intl.Collator('en', { numeric: true });

/** Throws `app_update_required` if `appVersion` is lower than `config.minAppVersion`. */
export function requireSupportedAppVersion({ minAppVersion }, appVersion = FIRST_APP_VERSION) {
  if (typeof appVersion !== 'string' || !APP_VERSION_PATTERN.test(appVersion)) {
    throw new ApiError(
      'malformed_request',
      `${APP_VERSION_HEADER} and auth.appVersion must be major.minor.patch, such as 1.1.0`,
    );
  }
  if (versionCollator.compare(appVersion, minAppVersion) < 0) {
    throw new ApiError(
      'app_update_required',
      `The app version must be at least ${minAppVersion}, received ${appVersion}`,
    );
  }
}

export function createAppVersionCheck(config) {
  return (request, _response, next) => {
    const route = `${request.method} ${request.path}`;
    if (!EXEMPT_ROUTE_PATTERNS.some(pattern => pattern.test(route))) {
      requireSupportedAppVersion(config, request.get(APP_VERSION_HEADER));
    }
    next();
  };
}
