import { ACCOUNT_DELETION } from './accountDeletion.js';
import { CHILD_SAFETY } from './childSafety.js';
import { GUIDELINES } from './guidelines.js';
import { PRIVACY } from './privacy.js';
import { TERMS } from './terms.js';

/** The texts of the app's legal screen and of the server's public pages. */
export const FRENCH_LEGAL_TEXTS = {
  terms: TERMS,
  privacy: PRIVACY,
  guidelines: GUIDELINES,
  'child-safety': CHILD_SAFETY,
  'account-deletion': ACCOUNT_DELETION,
  languageName: 'Français',
  revision: 'Dernière mise à jour le 8 janvier 2027',
  otherDocuments: 'À lire aussi',
  contact: {
    heading: 'Contact',
    operator: 'Éditeur de Wiama et responsable de vos données',
    action: 'Nous écrire',
    inApp: 'Dans l’application, ouvrez les réglages et choisissez « Contacter l’assistance ».',
  },
};
