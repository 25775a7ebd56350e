import { foldText } from '@wiama/common/text.js';

const FEMALE_RELATIONSHIPS = ['mother', 'sister'];
const NOTICE_TYPES = ['guardian_added', 'guardian_removed'];

/** Returns "Salma’s", or in French "de Salma" and "d’Inès". */
export function formatPossessive(t, name) {
  const context = /^[aeiou]/.test(foldText(name)) ? 'vowel' : undefined;
  return t('guardian.possessive', { name, context });
}

/**
 * Translates `key` in the gender of `relationship`, with `{{guardian}}` as "Salma’s father".
 * @param {string} [options.memberName] Omitted for the reader's own guardian: "your father".
 */
export function translateGuardianText(t, key, { relationship, memberName, ...values }) {
  const guardian = memberName
    ? t(`guardian.ofMember.${relationship}`, { possessive: formatPossessive(t, memberName) })
    : t(`guardian.own.${relationship}`);
  const context = FEMALE_RELATIONSHIPS.includes(relationship) ? 'female' : undefined;
  const text = t(key, { ...values, guardian, context });
  return text[0].toUpperCase() + text.slice(1);
}

/** False once a moderator has removed the message, which clears its `guardian`. */
export function isGuardianNotice({ type, guardian }) {
  return NOTICE_TYPES.includes(type) && Boolean(guardian);
}

export function isContactCard({ type, guardian }) {
  return type === 'guardian_contact' && Boolean(guardian);
}

/** Returns the text of a notice, or the summary of a contact card, in the reader's language. */
export function describeGuardianMessage(t, { type, guardian, isOwn }, senderName) {
  return translateGuardianText(t, `guardian.messages.${type}`, {
    ...guardian,
    memberName: isOwn ? undefined : senderName,
  });
}

/** Each guardian of `chat` has one notice. Any further message starts the conversation. */
export function hasConversationStarted({ lastMessage, guardians }) {
  return Boolean(lastMessage) && lastMessage.sequence > guardians.length;
}

/** Whether `message` follows a guardian's notice, but was queued before its sender had that notice. */
export function isWithheldFromGuardian({ sequence, lastSeenSequence }, guardians) {
  return (
    lastSeenSequence !== null &&
    guardians.some(
      ({ firstSequence }) => lastSeenSequence < firstSequence && sequence > firstSequence,
    )
  );
}

/** Returns the signed-in member's own guardian among those who can read `chat`. */
export function findOwnGuardian({ guardians, member }) {
  return guardians.find(guardian => guardian.memberId !== member.userId);
}

/** Says who can read `chat`, which has at least one guardian. */
export function describeReaders(t, chat) {
  return chat.guardians.length > 1
    ? t('guardian.strip.both')
    : translateGuardianText(t, 'guardian.strip.one', {
        relationship: chat.guardians[0].relationship,
        memberName: findOwnGuardian(chat) ? undefined : chat.member.firstName,
      });
}
