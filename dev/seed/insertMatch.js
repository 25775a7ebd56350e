import { insertRow } from './insertRow.js';

/** Inserts mutual likes and their match, without notifications, and resolves to the match's id. */
export async function insertMatch(client, userIds, createdAt) {
  const [userA, userB] = [...userIds].sort();
  await insertRow(client, 'swipes', { fromUser: userA, toUser: userB, action: 'like', createdAt });
  await insertRow(client, 'swipes', { fromUser: userB, toUser: userA, action: 'like', createdAt });
  return (await insertRow(client, 'matches', { userA, userB, createdAt })).id;
}
