import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../src/features/chat/service.js';
import { connectSocket } from './clients.js';
import { createMatchedPair } from './factories.js';

/** Creates a matched pair with one connected socket each. */
export async function createConnectedPair(server) {
  const pair = await createMatchedPair(server);
  return {
    ...pair,
    womanSocket: await connectSocket(server, pair.woman),
    manSocket: await connectSocket(server, pair.man),
  };
}

/** Sends `body` from `sender` without a socket, and resolves to the message. */
export function addMessage(server, sender, matchId, body = 'Assalamu alaikum') {
  return sendMessage(server.context, sender.userId, { matchId, body, clientId: randomUUID() });
}

/** Like addMessage, for a reply to `quotedMessage`. */
export function addReply(server, sender, quotedMessage, body = 'Wa alaikum salam') {
  const { id: replyToId, matchId } = quotedMessage;
  const clientId = randomUUID();
  return sendMessage(server.context, sender.userId, { matchId, body, clientId, replyToId });
}

/** Fills an empty chat with `messageCount` unread messages: "Message 1", "Message 2" and so on. */
export async function fillChat(server, sender, matchId, messageCount) {
  await server.database.executeStatement(
    `WITH chat AS (UPDATE matches SET version = $3, last_sequence = $3 WHERE id = $1)
     INSERT INTO messages (match_id, sender_id, client_id, sequence, version, body, created_at)
     SELECT $1, $2, sequence, sequence, sequence, 'Message ' || sequence, $4
     FROM generate_series(1, $3::integer) sequence`,
    [matchId, sender.userId, messageCount, server.clock.now()],
  );
}

/** Resolves to the body of GET /matches/:id/messages for `member`. */
export async function getMessagePage(member, matchId, params) {
  return (await member.http.get(`/matches/${matchId}/messages`, { params })).data;
}

/** Resolves to the first page of the matches of `member`. */
export async function getMatches(member) {
  return (await member.http.get('/matches')).data.matches;
}
