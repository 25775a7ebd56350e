import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { ApiError } from '../../http/ApiError.js';

const SURCHARGED_TYPES = ['PREMIUM_RATE', 'SHARED_COST', 'PERSONAL_NUMBER'];

export function createNumberError(validationCode) {
  return new ApiError('validation_failed', `Invalid fields (phoneNumber: ${validationCode})`, {
    phoneNumber: validationCode,
  });
}

/** Returns `text` in the international format. A national number belongs to `defaultCountry`. */
export function parseGuardianNumber(text, defaultCountry) {
  // 00 is read as an international prefix even in the countries that dial another.
  const dialledText = text.normalize('NFKC').replace(/^00/, '+');
  const number = parsePhoneNumberFromString(dialledText, { defaultCountry, extract: false });
  if (!number?.isPossible() || number.ext) {
    throw createNumberError('invalid_phone_number');
  }
  // The calling codes without a country are satellite and international premium services.
  if (number.isNonGeographic() || SURCHARGED_TYPES.includes(number.getType())) {
    throw createNumberError('premium_rate_number');
  }
  return number.formatInternational();
}
