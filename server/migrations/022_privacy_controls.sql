ALTER TABLE users
  ADD COLUMN is_incognito boolean NOT NULL DEFAULT false,
  -- Whether the member's side of a new match starts with the photos granted.
  ADD COLUMN photo_access_mode text NOT NULL DEFAULT 'on_match'
    CHECK (photo_access_mode IN ('on_match', 'manual'));

-- The order of Liked you, read backwards: Super Likes first, then the newest. was_matched lets
-- get_listed_profiles read a viewer's incoming likes from the index alone.
DROP INDEX swipes_to_user;
CREATE INDEX swipes_to_user ON swipes (to_user, action, created_at, from_user) INCLUDE (was_matched);
