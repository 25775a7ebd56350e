CREATE TABLE swipes (
  from_user uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_user uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  action text NOT NULL CHECK (action IN ('like', 'pass', 'superlike')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (from_user, to_user) INCLUDE (action)
);

-- The order of Liked you, read backwards: Super Likes first, then the newest.
CREATE INDEX swipes_to_user ON swipes (to_user, action, created_at, from_user);

-- The likes and Super Likes from listed members that the viewer has not answered.
CREATE FUNCTION get_incoming_likes(viewer_user_id uuid) RETURNS SETOF swipes
LANGUAGE sql STABLE AS $$
  SELECT incoming.*
  FROM swipes incoming
  JOIN get_listed_profiles(viewer_user_id) sender ON sender.user_id = incoming.from_user
  WHERE incoming.to_user = viewer_user_id
    AND incoming.action <> 'pass'
    -- OFFSET 0 keeps this one key lookup for each like. As a join, it can be planned to compare each
    -- like with each of the viewer's swipes.
    AND NOT EXISTS (
      SELECT FROM swipes answer
      WHERE answer.from_user = viewer_user_id AND answer.to_user = incoming.from_user
      OFFSET 0
    )
$$;

-- date_local is the date in the member's stored time zone. A change of zone can select another
-- row, but never resets one.
CREATE TABLE daily_quotas (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date_local date NOT NULL,
  discoveries_used integer NOT NULL DEFAULT 0,
  super_likes_used integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, date_local)
);
