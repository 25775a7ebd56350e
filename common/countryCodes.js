// The package's main entry loads every translation; index.js loads only the codes.
import countries from 'i18n-iso-countries/index.js';

/** ISO 3166 alpha-2 codes. */
export const COUNTRY_CODES = Object.keys(countries.getAlpha2Codes());
