import { createQuotaUsage } from '../support/discoveryRequests.js';
import { createMan, createWoman } from '../support/factories.js';

export function uploadReceipt(member, receipt) {
  return member.http.put('/me/subscription', { receipt });
}

export function createReceipt(member, expiresAt) {
  return `dev:subscription:${member.userId}:${Date.parse(expiresAt)}`;
}

export async function swipeOnNewWoman(server, member, action, otherFields) {
  const { userId: toUser } = await createWoman(server);
  return member.http.post('/swipes', { toUser, action, ...otherFields });
}

/** Creates a man at 09:00 UTC on 2030-03-12 who has already used `usage` of that day's quota. */
export async function createManWithUsage(server, usage) {
  server.clock.setTime('2030-03-12T09:00:00Z');
  const member = await createMan(server);
  await createQuotaUsage(server, member, usage);
  return member;
}
