import crc32 from 'crc-32';
import stringifyWithSortedKeys from 'fast-json-stable-stringify';

// The other fields of a match never change, or change only with its `version`.
const MATCH_FIELDS = [
  'version',
  'member',
  'sharedPriorities',
  'guardians',
  'isAvailable',
  'isPhotoAccessGranted',
  'isOpened',
];

/** Returns the same number for the server's JSON `value` and for the app's copy of it. */
export function computeChecksum(value) {
  return crc32.str(stringifyWithSortedKeys(value));
}

/** The checksum of all of a member's `matches`, in any order. */
export function computeMatchListChecksum(matches) {
  return computeChecksum(
    Object.fromEntries(matches.map(match => [match.id, MATCH_FIELDS.map(field => match[field])])),
  );
}
