import { findLinks } from './findLinks.js';
import { findPhoneNumbers } from './findPhoneNumbers.js';
import { normalizeText } from './normalizeText.js';

/**
 * Returns the distinct phone numbers, then the links and email addresses, of `text`, each as
 * `{type, text, url}`. `url` starts with tel:, mailto:, http:// or https://.
 */
export function findContactDetails(text) {
  const links = findLinks(text);
  const phoneNumbers = findPhoneNumbers(normalizeText(text))
    .filter(number => !links.some(link => link.text.includes(number.replace('+', ''))))
    .map(number => ({ type: 'phone_number', text: number, url: `tel:${number}` }));
  return [...new Map([...phoneNumbers, ...links].map(detail => [detail.url, detail])).values()];
}
