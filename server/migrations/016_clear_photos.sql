-- The allow-list of viewers who receive a member's clear photos. It does not read get_access_level,
-- so a new access level gets blurred photos until it is listed here.
CREATE FUNCTION can_view_clear_photo(viewer_user_id uuid, owner_user_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN viewer_user_id = owner_user_id
    OR EXISTS (
      SELECT FROM active_match_sides side
      JOIN profiles owner_profile ON owner_profile.user_id = side.other_user_id
      WHERE side.user_id = viewer_user_id
        AND side.other_user_id = owner_user_id
        AND owner_profile.moderation = 'approved'
    );
END
$$;
