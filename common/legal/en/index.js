import { ACCOUNT_DELETION } from './accountDeletion.js';
import { CHILD_SAFETY } from './childSafety.js';
import { GUIDELINES } from './guidelines.js';
import { PRIVACY } from './privacy.js';
import { TERMS } from './terms.js';

/** The texts of the app's legal screen and of the server's public pages. */
export const ENGLISH_LEGAL_TEXTS = {
  terms: TERMS,
  privacy: PRIVACY,
  guidelines: GUIDELINES,
  'child-safety': CHILD_SAFETY,
  'account-deletion': ACCOUNT_DELETION,
  languageName: 'English',
  revision: 'Last updated on 8 January 2027',
  otherDocuments: 'See also',
  contact: {
    heading: 'Contact',
    operator: 'Runs Wiama and is responsible for your data',
    action: 'Write to us',
    inApp: 'In the app, open Settings and choose “Contact support”.',
  },
};
