import { i18n } from '../../src/i18n/i18n.js';
import { showToast } from '../../src/services/toasts.js';

const COPIED_TEXTS = {
  en: 'Copied. A phone opens its share sheet.',
  fr: 'Copié. Un téléphone ouvre son menu de partage.',
};

export const browserShareSheet = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast(COPIED_TEXTS[i18n.language]);
  },
};
