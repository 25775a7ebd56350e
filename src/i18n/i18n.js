// Hermes lacks Intl.PluralRules, without which i18next applies English plurals to French.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import * as englishTranslations from './en/index.js';
import * as frenchTranslations from './fr/index.js';
import { LOCALES } from '@wiama/common/enums.js';

const LOCALE_STORAGE_KEY = 'settings:locale';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...englishTranslations } },
    fr: { translation: { ...frenchTranslations } },
  },
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as N'Déye.
  interpolation: { escapeValue: false },
});

/** Applies the language chosen on this phone, or else the system's. */
export async function restoreLocale() {
  const storedLocale = await AsyncStorage.getItem(LOCALE_STORAGE_KEY);
  await i18n.changeLanguage(storedLocale ?? findBestLanguageTag(LOCALES)?.languageTag ?? 'en');
}

/** Applies and stores `locale`. useDeviceSettingsSync then sends it to the server. */
export async function changeLocale(locale) {
  await i18n.changeLanguage(locale);
  await AsyncStorage.setItem(LOCALE_STORAGE_KEY, locale);
}
