import { insertRow } from './insertRow.js';

/** Inserts mutual likes and their match, without notifications, and resolves to the match's id. */
export async function insertMatch(client, userIds, createdAt) {
  const [userA, userB] = [...userIds].sort();
  const like = { action: 'like', wasMatched: true, createdAt };
  await insertRow(client, 'swipes', { fromUser: userA, toUser: userB, ...like });
  await insertRow(client, 'swipes', { fromUser: userB, toUser: userA, ...like });
  return (await insertRow(client, 'matches', { userA, userB, createdAt })).id;
}
