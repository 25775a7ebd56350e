import { INVITATION_CODE_ALPHABET, INVITATION_CODE_LENGTH } from '@wiama/common/invitationCode.js';

const GROUP_LENGTH = INVITATION_CODE_LENGTH / 2;
const GROUP_SOURCE = `[${INVITATION_CODE_ALPHABET}]{${GROUP_LENGTH}}`;
const FORMATTED_CODE_PATTERN = new RegExp(`\\b${GROUP_SOURCE}-${GROUP_SOURCE}\\b`);

export function formatInvitationCode(code) {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Messaging apps copy only whole messages. Returns the code in `text`, or `text` without one. */
export function extractInvitationCode(text) {
  return text.match(FORMATTED_CODE_PATTERN)?.[0] ?? text;
}
