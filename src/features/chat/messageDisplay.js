// In the order in which their warnings take precedence.
const WARNING_LABELS = [
  'money_request',
  'blocklisted_term',
  'link',
  'phone_number',
  'social_handle',
];

export const MAX_BUBBLE_WIDTH = '82%';

/** Sorts newest first: unsent messages in queue order, then the others in the server's order. */
export function compareMessages(first, second) {
  if (first.sequence === null && second.sequence === null) {
    return second.queueIndex - first.queueIndex;
  }
  return (second.sequence ?? Infinity) - (first.sequence ?? Infinity);
}

/** Returns the oldest message that was received at `sequence` or later. `messages` are newest first. */
export function findFirstReceived(messages, sequence) {
  return messages.findLast(
    message => !message.isOwn && !message.isRemoved && message.sequence >= sequence,
  );
}

/** Returns the body of a message or quotation, or the notice of its removal translated by `t`. */
export function getMessageText({ body, isRemoved }, t) {
  return isRemoved ? t('chat.message.removed') : body;
}

/** Returns the screening label to warn about under a received message, if any. */
export function getWarningLabel({ isOwn, isRemoved, labels }) {
  return isOwn || isRemoved ? undefined : WARNING_LABELS.find(label => labels.includes(label));
}

/** Returns the emoji that `userId`, the signed-in member, chose for `message`, or null. */
export function getOwnEmoji({ pendingReaction, reactions }, userId) {
  const ownReaction = pendingReaction ?? reactions.find(reaction => reaction.userId === userId);
  return ownReaction?.emoji ?? null;
}

/** Returns the other member's emoji, then the signed-in member's. */
export function listEmojis(message, userId) {
  const otherReaction = message.reactions.find(reaction => reaction.userId !== userId);
  const emojis = [otherReaction?.emoji, getOwnEmoji(message, userId)];
  return message.isRemoved ? [] : emojis.filter(Boolean);
}
