/** Returns what a report's snapshot and decision cover. Without `refId`, that is the profile. */
export function getReportedContentType({ context, refId }) {
  return refId ? context : 'profile';
}
