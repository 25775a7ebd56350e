import { foldText } from './text.js';

/** Without 0, 1, I, L and O, which are mistaken for each other. */
export const INVITATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITATION_CODE_LENGTH = 10;
export const INVITATION_LIFETIME_HOURS = 48;

/** Returns a typed code in upper case, without its separators. */
export function normalizeInvitationCode(text) {
  return foldText(text)
    .replace(/[^\p{L}\d]/gu, '')
    .toUpperCase();
}
