-- The members who may be shown to others.
CREATE VIEW discoverable_profiles AS
SELECT profile.user_id
FROM profiles profile
JOIN users ON users.id = profile.user_id
WHERE users.status = 'active'
  AND NOT users.is_paused
  AND profile.verification = 'verified'
  AND profile.moderation = 'approved'
  AND EXISTS (
    SELECT FROM photos WHERE photos.user_id = profile.user_id AND photos.moderation = 'approved'
  );

-- The indexed copy of discoverable_profiles, maintained by refreshSearchProfile.
CREATE TABLE search_profiles (user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE);

-- The members whom the viewer may find in Discover and Liked you, and swipe on.
CREATE FUNCTION get_listed_profiles(viewer_user_id uuid) RETURNS SETOF search_profiles
LANGUAGE sql STABLE AS $$
  SELECT candidate.*
  FROM search_profiles candidate
  WHERE candidate.user_id <> viewer_user_id
    AND NOT EXISTS (
      SELECT FROM hidden_pairs pair
      WHERE pair.viewer_id = viewer_user_id AND pair.user_id = candidate.user_id
    )
$$;

-- What the viewer may see of a member: 'owner', 'match', 'listed', or null for nothing.
CREATE FUNCTION get_access_level(viewer_user_id uuid, member_user_id uuid) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN viewer_user_id = member_user_id THEN 'owner'
    WHEN EXISTS (
      SELECT FROM active_match_sides
      WHERE user_id = viewer_user_id AND other_user_id = member_user_id
    ) THEN 'match'
    WHEN EXISTS (
      SELECT FROM get_listed_profiles(viewer_user_id) WHERE user_id = member_user_id
    ) THEN 'listed'
  END
$$;
