/** Resolves to false if `fromUser` has already swiped on `toUser`. */
export async function insertSwipe(client, { fromUser, toUser, action, now }) {
  const rowCount = await client.executeStatement(
    `INSERT INTO swipes (from_user, to_user, action, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (from_user, to_user) DO NOTHING`,
    [fromUser, toUser, action, now],
  );
  return rowCount === 1;
}

export async function hasLiked(client, { fromUser, toUser }) {
  const like = await client.queryRow(
    `SELECT FROM swipes WHERE from_user = $1 AND to_user = $2 AND action <> 'pass'`,
    [fromUser, toUser],
  );
  return like !== null;
}
