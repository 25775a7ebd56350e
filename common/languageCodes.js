/** ISO 639 codes of the languages that a member can list. */
// prettier-ignore
export const LANGUAGE_CODES = [
  'am', 'ar', 'az', 'bm', 'bn', 'bs', 'ce', 'da', 'de', 'dyu', 'en', 'es', 'fa', 'ff', 'fr', 'gu',
  'ha', 'hi', 'id', 'it', 'ja', 'jv', 'kab', 'kk', 'ku', 'ky', 'ml', 'mnk', 'ms', 'nl', 'no', 'om',
  'pa', 'pl', 'ps', 'pt', 'ru', 'sd', 'snk', 'so', 'sq', 'sv', 'sw', 'ta', 'tg', 'th', 'ti', 'tl',
  'tr', 'ug', 'ur', 'uz', 'wo', 'yo', 'zdj', 'zgh', 'zh',
];
