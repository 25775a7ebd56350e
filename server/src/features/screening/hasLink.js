import { find as findLinks } from 'linkifyjs';

// A missing space after a full stop often forms a valid domain ("Salut.Ca va"), so a bare domain
// counts only under a top-level domain that rarely starts a French or English sentence.
const UNAMBIGUOUS_DOMAIN_PATTERN =
  /\.(?:com|net|org|fr|uk|io|co|ly|gg|ru|dz|tn|app|xyz|biz|ch|eu|pk|online|shop|link|click|vip)$/;
const EXPLICIT_LINK_PATTERN = /^www\.|[/@]/;
const DISGUISED_DOT_PATTERN =
  / ?[([](?:\.|dot|point)[)\]] ?| (?:\.|dot|point) (?=(?:com|co|fr|org|uk)\b)/g;

/** Detects web and email addresses. */
export function hasLink(normalizedText) {
  const text = normalizedText.replace(DISGUISED_DOT_PATTERN, '.');
  return findLinks(text).some(
    ({ value }) => EXPLICIT_LINK_PATTERN.test(value) || UNAMBIGUOUS_DOMAIN_PATTERN.test(value),
  );
}
