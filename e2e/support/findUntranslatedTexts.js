import countries from 'i18n-iso-countries';
import { readTranslations } from './translations.js';
import { MODERATION_REASONS } from '@wiama/common/enums.js';
import { getNotificationText, NOTIFICATION_TEXTS } from '@wiama/common/notificationTexts.js';

// Words of the English app that are also French. They are listed, not derived from the French
// files, so that an English word in those files is still detected.
const SHARED_WORDS = `
  allah an archive avif badge budget case change compare compatible couple danger date distance english
  export face français geonames google halal heic hijab installation intentions jpeg km long master
  match maximum me message messages min minimum minute note notifications on options pause photo
  photos place png pose position possible premium profession protection public question religion
  respect restriction salam score selfie selfies silence simple situation six social suspension
  suggestions suspensions version village visible wali webp wiama zip
  admire cm conversion correction islam la niqab non part ramadan questions sort insee la poste
  code imam invitation invitations invite main moment walis identifier incognito iphone pages
  contact dates descriptions exploitation image images ip mail met notification service versions
  bambara bengali hindi kabyle kazakh malayalam mandinka oromo sindhi somali swahili tagalog
  tamazight wolof yoruba côte ivoire iran laos palestine`;
const ENGLISH_DATE_WORDS = `
  monday tuesday wednesday thursday friday saturday sunday tue wed thu fri sat sun january february
  march april may june july august september october november december jan feb apr jun jul aug dec`;
// Variables, email addresses, random support IDs and invitation codes, and names that French keeps.
const IGNORED_PATTERN = /\{\{.*?\}\}|\S+@\S+|[A-Z\d]{4,5}(-[A-Z\d]{4,5})+|Super Likes?|CC BY/g;

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

function listWords(text) {
  return (
    text
      .replace(IGNORED_PATTERN, '')
      .toLowerCase()
      .match(/\p{L}{2,}/gu) ?? []
  );
}

function subtractValues(values, excludedValues) {
  return new Set(values.filter(value => !excludedValues.includes(value)));
}

/** Returns every translation and notification text of `locale`. */
export function listAppTexts(locale) {
  const notifications = Object.keys(NOTIFICATION_TEXTS[locale]).flatMap(type =>
    MODERATION_REASONS.map(reason => getNotificationText({ type, reason }, locale)),
  );
  return listStrings([readTranslations(locale), notifications]);
}

const FRENCH_COUNTRY_NAMES = listStrings(countries.getNames('fr'));
const ENGLISH_TEXTS = subtractValues(
  [
    ...listAppTexts('en').filter(text => !text.includes('{{')),
    ...listStrings(countries.getNames('en')),
  ],
  [...listAppTexts('fr'), ...FRENCH_COUNTRY_NAMES],
);
const ENGLISH_WORDS = subtractValues(
  [...listAppTexts('en'), ENGLISH_DATE_WORDS].flatMap(listWords),
  listWords(SHARED_WORDS),
);
// i18next shows the key of a missing translation, and the braces of a missing variable.
const RAW_KEY_PATTERN = new RegExp(
  `\\b(${Object.keys(readTranslations('en')).join('|')})\\.\\w|\\{\\{`,
);

/** Whether `text`, an item of its comma-separated list or one of its words is only English. */
export function isEnglishText(text) {
  if (FRENCH_COUNTRY_NAMES.includes(text)) {
    return false;
  }
  return (
    [text, ...text.split(', ')].some(item => ENGLISH_TEXTS.has(item)) ||
    listWords(text).some(word => ENGLISH_WORDS.has(word))
  );
}

/** Returns the `texts` of a French screen that are English or show a raw key. */
export function findUntranslatedTexts(texts) {
  return texts.filter(text => isEnglishText(text) || RAW_KEY_PATTERN.test(text));
}
