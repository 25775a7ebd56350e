-- Comparing these two times tells whether a reporter can have seen a member who is no longer shown.
-- Both are on the database's clock.
ALTER TABLE profiles ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();

-- The last time that a row which showed the member to strangers left search_profiles.
CREATE TABLE listing_ends (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  ended_at timestamptz NOT NULL
);

-- 1.0.0 recorded neither time. Only a report takes a profile's approval away.
INSERT INTO listing_ends
SELECT user_id, now()
FROM profiles
WHERE verification = 'verified'
  AND (moderation = 'approved' OR user_id IN (SELECT target_user_id FROM reports))
  AND NOT EXISTS (SELECT FROM search_profiles WHERE user_id = profiles.user_id);

CREATE FUNCTION record_listing_end() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  -- The SELECT finds no row if the deletion cascades from users.
  INSERT INTO listing_ends
  SELECT id, clock_timestamp() FROM users WHERE id = OLD.user_id
  ON CONFLICT (user_id) DO UPDATE SET ended_at = excluded.ended_at;
  RETURN NULL;
END
$$;

CREATE TRIGGER record_listing_end AFTER DELETE ON search_profiles
FOR EACH ROW WHEN (NOT OLD.is_incognito) EXECUTE FUNCTION record_listing_end();
