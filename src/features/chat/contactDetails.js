import { isContactCard } from './guardianDisplay.js';

// Any other scheme could start another app's action, so it is never offered, whatever the server sent.
const ALLOWED_URL_PATTERN = /^(tel:|mailto:|https?:\/\/)/i;

export const CONTACT_ICON_NAMES = {
  phone_number: 'call-outline',
  email: 'mail-outline',
  link: 'open-outline',
};

export function createPhoneDetail(phoneNumber) {
  return { type: 'phone_number', text: phoneNumber, url: `tel:${phoneNumber.replaceAll(' ', '')}` };
}

/** Returns the numbers and links of `message` that may be opened, each as `{type, text, url}`. */
export function listContactDetails(message) {
  if (isContactCard(message)) {
    return [createPhoneDetail(message.guardian.phoneNumber)];
  }
  return (message.contactDetails ?? []).filter(
    ({ type, url }) => Object.hasOwn(CONTACT_ICON_NAMES, type) && ALLOWED_URL_PATTERN.test(url),
  );
}
