import { isContactCard } from './guardianDisplay.js';
import { getDigits } from '@wiama/common/phoneNumbers.js';
import { convertToAsciiDigits } from '@wiama/common/text.js';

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

/** Returns `phoneNumber` with a space wherever `body` separates two of its digits. */
function formatAsTyped(phoneNumber, body) {
  const pattern = new RegExp([...getDigits(phoneNumber)].join('\\D{0,3}'));
  // The trunk prefix of "+33 (0)6" is not a digit of phoneNumber.
  const [typedNumber] = pattern.exec(convertToAsciiDigits(body).replaceAll('(0)', ' ')) ?? [];
  return typedNumber ? phoneNumber.replace(/\d.*/, typedNumber.replace(/\D+/g, ' ')) : phoneNumber;
}

/** Returns the numbers and links of `message` that may be opened, each as `{type, text, url}`. */
export function listContactDetails(message) {
  if (isContactCard(message)) {
    return [createPhoneDetail(message.guardian.phoneNumber)];
  }
  return (message.contactDetails ?? [])
    .filter(
      ({ type, url }) => Object.hasOwn(CONTACT_ICON_NAMES, type) && ALLOWED_URL_PATTERN.test(url),
    )
    .map(detail =>
      detail.type === 'phone_number'
        ? { ...detail, text: formatAsTyped(detail.text, message.body) }
        : detail,
    );
}
