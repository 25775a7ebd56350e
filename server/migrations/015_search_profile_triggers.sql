-- Makes the member's row in search_profiles equal to their row in discoverable_profiles.
CREATE FUNCTION refresh_search_profile(member_user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  -- Without the lock, two transactions could each read the view before the other's change commits.
  PERFORM FROM users WHERE id = member_user_id FOR NO KEY UPDATE;

  -- An unchanged row is kept: rewriting it would make Discover's index-only scan read its heap page.
  DELETE FROM search_profiles actual
  WHERE actual.user_id = member_user_id
    AND NOT EXISTS (
      SELECT FROM discoverable_profiles expected
      WHERE expected.user_id = member_user_id
        AND ROW(expected.*) IS NOT DISTINCT FROM ROW(actual.*)
    );

  INSERT INTO search_profiles
  SELECT * FROM discoverable_profiles WHERE user_id = member_user_id
  ON CONFLICT (user_id) DO NOTHING;
END
$$;

CREATE FUNCTION refresh_search_profile_by_id() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_search_profile(NEW.id);
  RETURN NULL;
END
$$;

CREATE FUNCTION refresh_search_profile_by_user_id() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_search_profile(coalesce(NEW.user_id, OLD.user_id));
  RETURN NULL;
END
$$;

-- One trigger for each table that discoverable_profiles reads. None lists columns, so a column that
-- is added to the view needs no change here.
CREATE TRIGGER refresh_search_profile AFTER UPDATE ON users
FOR EACH ROW EXECUTE FUNCTION refresh_search_profile_by_id();

CREATE TRIGGER refresh_search_profile AFTER INSERT OR UPDATE OR DELETE ON profiles
FOR EACH ROW EXECUTE FUNCTION refresh_search_profile_by_user_id();

CREATE TRIGGER refresh_search_profile AFTER INSERT OR UPDATE OR DELETE ON preferences
FOR EACH ROW EXECUTE FUNCTION refresh_search_profile_by_user_id();

CREATE TRIGGER refresh_search_profile AFTER INSERT OR UPDATE OR DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION refresh_search_profile_by_user_id();
