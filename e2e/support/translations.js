import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { LEGAL_TEXTS } from '@wiama/common/legal/index.js';

const TRANSLATIONS_DIRECTORY = path.join(import.meta.dirname, '../../src/i18n');

export function readTranslations(locale) {
  const directory = path.join(TRANSLATIONS_DIRECTORY, locale);
  const entries = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  return { ...Object.fromEntries(entries), legal: LEGAL_TEXTS[locale] };
}

export function createTranslator(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources: { [locale]: { translation: readTranslations(locale) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
