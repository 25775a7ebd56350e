import { i18n } from './i18n.js';

/** Returns the member's wording for `error.code`, or a general message for an unknown code. */
export function translateError(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}
