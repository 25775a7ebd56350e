/** The documents in legal.json, in the order in which Settings lists them. */
export const ICON_NAME_BY_DOCUMENT = {
  guidelines: 'people-outline',
  privacy: 'lock-closed-outline',
  terms: 'document-text-outline',
};
