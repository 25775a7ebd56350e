import pLimit from 'p-limit';
import { insertRow } from '../../../dev/seed/insertRow.js';
import { insertBlock } from '../../src/features/safety/blockQueries.js';
import { formatLocalDate } from '../../src/time.js';
import { getAllPages } from './clients.js';
import { createMan, createWoman } from './factories.js';

// On a slow machine, hundreds of tasks at once would time out waiting for a database connection.
export const limitConcurrency = pLimit(10);

export function postSwipe(fromMember, toMember, action = 'like') {
  return fromMember.http.post('/swipes', { toUser: toMember.userId, action });
}

export function putSwipe(fromMember, toMember, action) {
  return fromMember.http.put(`/swipes/${toMember.userId}`, { action });
}

export async function createPair(server) {
  return { man: await createMan(server), woman: await createWoman(server) };
}

export function listUserIds(members) {
  return members.map(member => member.userId);
}

export function fetchAllProfiles(member, path) {
  return getAllPages(member, path, 'profiles');
}

/** Resolves to `count` members made by the factory `createMember`. */
export function createMembers(server, createMember, count) {
  return Promise.all(Array.from({ length: count }, () => limitConcurrency(createMember, server)));
}

export async function deleteAllMembers(server) {
  await server.database.executeStatement('DELETE FROM users');
}

/** Stores `{discoveriesUsed, superLikesUsed, dateLocal}`. The date defaults to today in Paris. */
export function createQuotaUsage(server, member, usage) {
  return insertRow(server.database, 'daily_quotas', {
    userId: member.userId,
    dateLocal: formatLocalDate(server.clock.now(), 'Europe/Paris'),
    ...usage,
  });
}

export function createBlock(server, blocker, blockedMember) {
  return insertBlock(server.database, {
    blockerId: blocker.userId,
    blockedId: blockedMember.userId,
    cause: 'block',
    createdAt: server.clock.now(),
  });
}
