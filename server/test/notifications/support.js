import { createNotification } from '../../src/features/notifications/service.js';
import { postSwipe } from '../support/discoveryRequests.js';

export function storeNotification({ context, database }, member, content) {
  return database.runTransaction(transaction =>
    createNotification(context, transaction, member.userId, content),
  );
}

/** Matches two members through POST /swipes, which notifies both, and resolves to the match's id. */
export async function likeMutually(firstMember, secondMember) {
  await postSwipe(firstMember, secondMember);
  return (await postSwipe(secondMember, firstMember)).data.match.id;
}
