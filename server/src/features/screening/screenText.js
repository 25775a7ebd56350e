import { findLinks } from './findLinks.js';
import { findPhoneNumbers } from './findPhoneNumbers.js';
import { findTermLabels } from './findTermLabels.js';
import { hasSocialHandle } from './hasSocialHandle.js';
import { normalizeText } from './normalizeText.js';

const IBAN_PATTERN = /\b[a-z]{2}\d\d ?[a-z\d]{4}(?: ?\d{4}){2}/;

/** Returns the screening labels of a message or of profile text. No label means not flagged. */
export function screenText(text) {
  const normalizedText = normalizeText(text);
  const labels = [
    ...findTermLabels(text),
    IBAN_PATTERN.test(normalizedText) && 'money_request',
    findLinks(text).length > 0 && 'link',
    findPhoneNumbers(normalizedText).length > 0 && 'phone_number',
    hasSocialHandle(normalizedText) && 'social_handle',
  ];
  return [...new Set(labels.filter(Boolean))].sort();
}
