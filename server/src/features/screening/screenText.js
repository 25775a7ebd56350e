import { hasBlocklistedTerm } from './hasBlocklistedTerm.js';
import { hasLink } from './hasLink.js';
import { hasPhoneNumber } from './hasPhoneNumber.js';
import { hasSocialHandle } from './hasSocialHandle.js';
import { normalizeText } from './normalizeText.js';

const DETECTORS_BY_LABEL = {
  blocklisted_term: hasBlocklistedTerm,
  link: hasLink,
  phone_number: hasPhoneNumber,
  social_handle: hasSocialHandle,
};

/** Returns the screening labels of a message or of profile text. No label means not flagged. */
export function screenText(text) {
  const normalizedText = normalizeText(text);
  return Object.keys(DETECTORS_BY_LABEL).filter(label => DETECTORS_BY_LABEL[label](normalizedText));
}
