import { ENGLISH_LEGAL_TEXTS } from './en/index.js';
import { FRENCH_LEGAL_TEXTS } from './fr/index.js';

export const LEGAL_TEXTS = { en: ENGLISH_LEGAL_TEXTS, fr: FRENCH_LEGAL_TEXTS };
