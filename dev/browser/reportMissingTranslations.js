import { i18n } from '../../src/i18n/i18n.js';

/** The app shows neutral text for a missing key. Here it is also an error, which fails a scene. */
export function reportMissingTranslations() {
  i18n.on('missingTranslation', key => {
    window.reportError(new Error(`The translation key ${key} is missing in ${i18n.language}`));
  });
}
