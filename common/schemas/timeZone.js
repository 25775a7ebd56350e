import { createTextSchema } from './fields.js';

const MAX_TIME_ZONE_LENGTH = 64;
const UPPERCASE_PART_PATTERN = /\b(gmt|utc|us)\b|(^|[/_-])[a-z]/g;

/** Returns the name that Intl has for `timeZone`, or null for an unknown one or an offset. */
function resolveTimeZone(timeZone) {
  try {
    const name = Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return /^[+-]/.test(name) ? null : name;
  } catch {
    return null;
  }
}

function normalizeLetterCase(timeZone) {
  if (typeof timeZone !== 'string') {
    return timeZone;
  }
  const lowercaseName = timeZone.toLowerCase();
  const resolvedName = resolveTimeZone(timeZone);
  // Intl replaces some names with older ones, such as Asia/Kolkata with Asia/Calcutta. The name
  // that was sent is kept, because the phone and the cities table compare it with theirs.
  return resolvedName?.toLowerCase() === lowercaseName
    ? resolvedName
    : lowercaseName.replace(UPPERCASE_PART_PATTERN, part => part.toUpperCase());
}

/** An IANA time zone in one letter case, because @date-fns/tz caches a formatter for each spelling. */
export const timeZoneSchema = createTextSchema(MAX_TIME_ZONE_LENGTH)
  .transform(normalizeLetterCase)
  .test(
    'timeZone',
    'invalid',
    timeZone => timeZone === undefined || resolveTimeZone(timeZone) !== null,
  );
