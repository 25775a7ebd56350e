export const ICON_NAME_BY_DOCUMENT = {
  'account-deletion': 'trash-outline',
  guidelines: 'people-outline',
  privacy: 'lock-closed-outline',
  terms: 'document-text-outline',
};
