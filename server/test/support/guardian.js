import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { markMessagesRead, sendMessage } from '../../src/features/chat/service.js';
import { getMessagePage } from './chat.js';
import { connectSocket } from './clients.js';
import { createMan, createMatch, createWoman, signInMember } from './factories.js';

export const FATHER = { relationship: 'father', phoneNumber: '06 39 98 12 34' };

/** Saves FATHER, with any other `fields`, as the member's guardian. Resolves to an invitation code. */
export async function inviteGuardian(member, fields) {
  await member.http.put('/me/guardian', { ...FATHER, ...fields });
  return (await member.http.post('/me/guardian/invitation')).data.code;
}

export function postGuardianship(guardian, code, fields) {
  const body = { code, firstName: 'Ahmed', hasAcceptedTerms: true, ...fields };
  return guardian.http.post('/guardianships', body);
}

/** Makes `guardian` the confirmed guardian of `member`. */
export async function connectGuardian(member, guardian, fields) {
  await postGuardianship(guardian, await inviteGuardian(member, fields));
  assert.equal((await member.http.post('/me/guardian/confirmation')).status, 200);
}

/** Creates a match whose `woman` has a confirmed `guardian`. `accounts` can give any of the three. */
export async function createFamily(server, accounts = {}) {
  const woman = accounts.woman ?? (await createWoman(server));
  const man = accounts.man ?? (await createMan(server));
  const guardian = accounts.guardian ?? (await signInMember(server));
  await connectGuardian(woman, guardian);
  return { woman, man, guardian, matchId: await createMatch(server, woman, man) };
}

export function shareChat(member, matchId) {
  return member.http.put(`/matches/${matchId}/guardian`);
}

export function unshareChat(member, matchId) {
  return member.http.delete(`/matches/${matchId}/guardian`);
}

/** Marks the whole chat, and so any guardian's notice, as read by `member`. */
export async function readChat({ context }, member, matchId) {
  const { messages } = await getMessagePage(member, matchId);
  await markMessagesRead(context, member.userId, { matchId, upToId: messages.at(-1).id });
}

/** Like createFamily, with the guardian added to the chat and his notice read. */
export async function createSharedChat(server, accounts) {
  const family = await createFamily(server, accounts);
  assert.equal((await shareChat(family.woman, family.matchId)).status, 200);
  await readChat(server, family.man, family.matchId);
  return family;
}

export function addContactCard({ context }, sender, matchId, clientId = randomUUID()) {
  return sendMessage(context, sender.userId, { matchId, clientId, type: 'guardian_contact' });
}

export async function getSharedChats(guardian) {
  return (await guardian.http.get('/guardian/chats')).data.chats;
}

export function requestSharedMessages(guardian, matchId, params) {
  return guardian.http.get(`/guardian/chats/${matchId}/messages`, { params });
}

/** Resolves to the bodies of the text messages on the guardian's last page. */
export async function getSharedTexts(guardian, matchId) {
  const { messages } = (await requestSharedMessages(guardian, matchId)).data;
  return messages.filter(({ type }) => type === 'text').map(({ body }) => body);
}

/** Connects `account`. `takeEvents()` resolves to each `[name, payload]` since its last call. */
export async function recordEvents(server, account) {
  const socket = await connectSocket(server, account);
  const events = [];
  socket.onAny((...event) => events.push(event));
  async function takeEvents() {
    // An ack follows every event that the server emitted before it.
    await socket.emitWithAck('typing:stop', { matchId: randomUUID() });
    return events.splice(0);
  }
  await takeEvents();
  return { socket, takeEvents };
}
