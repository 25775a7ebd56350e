// Hermes lacks Intl.PluralRules, without which i18next applies English plurals to French.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag, getCountry } from 'react-native-localize';
import * as englishTranslations from './en/index.js';
import * as frenchTranslations from './fr/index.js';
import { isolateVariable } from './textDirection.js';
import { LOCALES } from '@wiama/common/enums.js';

const LOCALE_STORAGE_KEY = 'settings:locale';
const MONTH_FIRST_COUNTRY_CODES = ['CA', 'PH', 'US'];
const FULL_DATE_OPTIONS = { day: 'numeric', month: 'long', year: 'numeric' };
const SHORT_DATE_OPTIONS = { day: 'numeric', month: 'short' };

export const i18n = createInstance();

/**
 * Translates a `key` built from a value that only a newer server knows. The group's `other` entry
 * replaces that value: `settings.export.archived.title` reads `settings.export.other.title`. A
 * group without one gets a neutral label.
 */
function translateMissingKey(key, options) {
  const segments = key.split('.');
  const unknownIndex = segments.findIndex(
    (_segment, index) => !i18n.exists(segments.slice(0, index + 1).join('.')),
  );
  segments[unknownIndex] = 'other';
  const fallbackKey = segments.join('.');
  if (i18n.exists(fallbackKey)) {
    return i18n.t(fallbackKey, options);
  }
  i18n.emit('missingTranslation', key);
  return i18n.t('common.unknownValue', options);
}

i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...englishTranslations } },
    fr: { translation: { ...frenchTranslations } },
  },
  lng: 'en',
  initAsync: false,
  parseMissingKeyHandler: (key, defaultValue, options) =>
    defaultValue ?? translateMissingKey(key, options),
  // This replaces HTML escaping, which would corrupt names such as N'Déye.
  interpolation: { escape: isolateVariable },
});

/**
 * Formats `time` in the app's language, in the day and month order of the phone's region.
 * @param {Intl.DateTimeFormatOptions} [options]
 */
export function formatDate(time, options = FULL_DATE_OPTIONS) {
  const date = new Date(time);
  if (i18n.language === 'fr') {
    // Intl omits the ordinal of the first of a month, and the no-break space after the day.
    return date.toLocaleString('fr', options).replace(/^1 /, '1er ').replace(' ', '\u00A0');
  }
  // Intl has no English data for many regions, such as en-MA, and would fall back to en-US.
  const isMonthFirst = MONTH_FIRST_COUNTRY_CODES.includes(getCountry());
  return date.toLocaleString(isMonthFirst ? 'en-US' : 'en-GB', options);
}

// For `{{date, fullDate}}` and `{{date, shortDate}}` in a translation.
i18n.services.formatter.add('fullDate', time => formatDate(time));
i18n.services.formatter.add('shortDate', time => formatDate(time, SHORT_DATE_OPTIONS));

let isLocaleChosen = false;

/** Whether the member has chosen a language since the launch. */
export function hasChosenLocale() {
  return isLocaleChosen;
}

/** Applies the language chosen on this phone, or else the system's. */
export async function restoreLocale() {
  isLocaleChosen = false;
  const storedLocale = await AsyncStorage.getItem(LOCALE_STORAGE_KEY);
  await i18n.changeLanguage(storedLocale ?? findBestLanguageTag(LOCALES)?.languageTag ?? 'en');
}

/** Applies and stores `locale`. useDeviceSettingsSync then sends it to the server. */
export async function changeLocale(locale) {
  isLocaleChosen = true;
  await i18n.changeLanguage(locale);
  await AsyncStorage.setItem(LOCALE_STORAGE_KEY, locale);
}
