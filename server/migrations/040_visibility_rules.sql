-- The allow-list of viewers who receive a member's clear photos. It does not read get_access_level,
-- so a new access level gets blurred photos until it is listed here.
CREATE OR REPLACE FUNCTION can_view_clear_photo(viewer_user_id uuid, owner_user_id uuid)
RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN viewer_user_id = owner_user_id
    OR EXISTS (
      SELECT FROM active_match_sides side
      JOIN matches ON matches.id = side.match_id
      JOIN profiles owner_profile ON owner_profile.user_id = side.other_user_id
      WHERE side.user_id = viewer_user_id
        AND side.other_user_id = owner_user_id
        AND owner_profile.moderation = 'approved'
        AND is_photo_access_granted(matches, owner_user_id)
    );
END
$$;

-- The members who have passed every check. Only they can enter a new match.
CREATE VIEW approved_members AS
SELECT users.id AS user_id, users.is_paused, users.is_idle
FROM users
JOIN profiles profile ON profile.user_id = users.id
WHERE users.status = 'active'
  AND profile.verification = 'verified'
  AND profile.moderation = 'approved'
  AND EXISTS (SELECT FROM photos WHERE photos.user_id = users.id AND photos.moderation = 'approved');

-- The members who may be shown to others.
CREATE OR REPLACE VIEW discoverable_profiles AS
SELECT (build_search_profile(profile, preference)).*
FROM approved_members member
JOIN profiles profile USING (user_id)
JOIN preferences preference USING (user_id)
WHERE NOT member.is_paused AND NOT member.is_idle;
