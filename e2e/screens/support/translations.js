import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const TRANSLATIONS_DIRECTORY = path.join(import.meta.dirname, '../../../src/i18n');
const ENGLISH_DATE_WORDS =
  'Monday Tuesday Wednesday Thursday Friday Saturday Sunday Wed Thu Fri Sat Sun January February ' +
  'March April June July August September October November December ago hours';

function readTranslations(locale) {
  const directory = path.join(TRANSLATIONS_DIRECTORY, locale);
  const entries = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  return Object.fromEntries(entries);
}

function listWords(value) {
  if (typeof value !== 'string') {
    return Object.values(value).flatMap(listWords);
  }
  const textWithoutVariablesAndEmails = value.replace(/\{\{.*?\}\}|\S+@\S+/g, '');
  return textWithoutVariablesAndEmails.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
}

const TRANSLATIONS = { en: readTranslations('en'), fr: readTranslations('fr') };
const FRENCH_WORDS = new Set(listWords(TRANSLATIONS.fr));
const ENGLISH_ONLY_WORDS = new Set(
  listWords([TRANSLATIONS.en, ENGLISH_DATE_WORDS]).filter(word => !FRENCH_WORDS.has(word)),
);
// i18next shows the key of a missing translation, and the braces of a missing variable.
const RAW_KEY_PATTERN = new RegExp(`\\b(${Object.keys(TRANSLATIONS.en).join('|')})\\.\\w|\\{\\{`);

export function createTranslator(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources: { [locale]: { translation: TRANSLATIONS[locale] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Returns the `texts` that show a raw key or, in French, a word that only the English app uses. */
export function findUntranslatedTexts(texts, locale) {
  const hasEnglishWord = text => listWords(text).some(word => ENGLISH_ONLY_WORDS.has(word));
  return texts.filter(
    text => RAW_KEY_PATTERN.test(text) || (locale === 'fr' && hasEnglishWord(text)),
  );
}
