-- The end of this file fills and indexes search_profiles again.
TRUNCATE search_profiles;
DROP INDEX search_profiles_location;
DROP VIEW discoverable_profiles;
DROP FUNCTION build_search_profile;
ALTER TABLE search_profiles ADD COLUMN answer_mask smallint, ADD COLUMN is_incognito boolean;

-- Also serves the members who are not discoverable, such as a paused match or an unverified viewer.
CREATE FUNCTION build_search_profile(
  profile profiles, preference preferences, is_incognito boolean DEFAULT NULL
) RETURNS search_profiles
LANGUAGE sql IMMUTABLE AS $$
  SELECT ROW(
    profile.user_id,
    profile.gender = 'female',
    profile.seeking_gender = 'female',
    profile.birth_date,
    preference.age_min,
    preference.age_max,
    cosd(profile.lat) * cosd(profile.lng),
    cosd(profile.lat) * sind(profile.lng),
    sind(profile.lat),
    profile.practice_level,
    build_priority_mask(profile.priorities),
    array_position(ARRAY['under_1y', '1_to_2y', 'over_2y'], profile.marriage_timeline),
    array_position(ARRAY['five_daily', 'most_days', 'sometimes', 'not_yet'], profile.prayer),
    array_position(ARRAY['always_halal', 'mostly_halal', 'no_restriction'], profile.diet),
    profile.family_status,
    profile.education,
    profile.origins,
    profile.languages,
    build_answer_mask(profile.marriage_plans, profile.smoking),
    is_incognito
  )::search_profiles
$$;

-- The allow-list of viewers who receive a member's clear photos. It does not read get_access_level,
-- so a new access level gets blurred photos until it is listed here.
CREATE FUNCTION can_view_clear_photo(viewer_user_id uuid, owner_user_id uuid) RETURNS boolean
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
SELECT users.id AS user_id, users.is_paused, users.is_idle, users.is_incognito
FROM users
JOIN profiles profile ON profile.user_id = users.id
WHERE users.status = 'active'
  AND profile.verification = 'verified'
  AND profile.moderation = 'approved'
  AND EXISTS (SELECT FROM photos WHERE photos.user_id = users.id AND photos.moderation = 'approved');

-- The members who may be shown to others.
CREATE VIEW discoverable_profiles AS
SELECT (build_search_profile(profile, preference, member.is_incognito)).*
FROM approved_members member
JOIN profiles profile USING (user_id)
JOIN preferences preference USING (user_id)
WHERE NOT member.is_paused AND NOT member.is_idle;

DROP FUNCTION get_listed_profiles;

-- The members whom the viewer may find in Discover and Liked you, count, open and swipe on.
-- has_unmatched_like is for a caller that reads only the senders of unmatched likes to the viewer.
-- It removes the last subquery, whose cost makes the planner prefer a table scan to key lookups.
CREATE FUNCTION get_listed_profiles(viewer_user_id uuid, has_unmatched_like boolean DEFAULT false)
RETURNS SETOF search_profiles
LANGUAGE sql STABLE AS $$
  SELECT candidate.*
  FROM search_profiles candidate
  WHERE EXISTS (SELECT FROM eligible_viewers WHERE user_id = viewer_user_id)
    AND candidate.user_id <> viewer_user_id
    AND NOT EXISTS (
      SELECT FROM hidden_pairs pair
      WHERE pair.viewer_id = viewer_user_id AND pair.user_id = candidate.user_id
    )
    -- IN hashes the viewer's incoming likes once. EXISTS can be planned as one lookup for each
    -- incognito candidate.
    AND (NOT candidate.is_incognito OR has_unmatched_like OR candidate.user_id IN (
      SELECT from_user FROM swipes
      WHERE to_user = viewer_user_id AND action IN ('like', 'superlike') AND NOT was_matched
    ))
$$;

-- The likes and Super Likes from listed members that the viewer has not answered.
CREATE OR REPLACE FUNCTION get_incoming_likes(viewer_user_id uuid) RETURNS SETOF swipes
LANGUAGE sql STABLE AS $$
  SELECT incoming.*
  FROM swipes incoming
  JOIN get_listed_profiles(viewer_user_id, has_unmatched_like => true) sender
    ON sender.user_id = incoming.from_user
  WHERE incoming.to_user = viewer_user_id
    AND incoming.action <> 'pass'
    AND NOT incoming.was_matched
    -- OFFSET 0 keeps this one key lookup for each like. As a join, it can be planned to compare each
    -- like with each of the viewer's swipes.
    AND NOT EXISTS (
      SELECT FROM swipes answer
      WHERE answer.from_user = viewer_user_id AND answer.to_user = incoming.from_user
      OFFSET 0
    )
$$;

INSERT INTO search_profiles SELECT * FROM discoverable_profiles;

-- Covers every column, so that Discover is one index-only scan of a band of latitude. answer_mask
-- occupies the alignment padding after practice_level.
CREATE INDEX search_profiles_location ON search_profiles
  (is_female, seeks_female, unit_z, birth_date, age_min, age_max, unit_y, unit_x)
  INCLUDE (user_id, practice_level, answer_mask, priority_mask, timeline_index, prayer_index,
           diet_index, is_incognito, family_status, education, origins, languages);

-- What the viewer may see of a member: 'owner', 'match', 'listed', 'guardian', or null for nothing.
-- Every photo request calls it, so it is in PL/pgSQL, which keeps its plan for the connection.
CREATE OR REPLACE FUNCTION get_access_level(viewer_user_id uuid, member_user_id uuid) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN CASE
    WHEN viewer_user_id = member_user_id THEN 'owner'
    -- A profile that a moderator has hidden is closed to its matches too.
    WHEN (SELECT moderation <> 'approved' FROM profiles WHERE user_id = member_user_id) THEN NULL
    WHEN EXISTS (
      SELECT FROM active_match_sides
      WHERE user_id = viewer_user_id AND other_user_id = member_user_id
    ) THEN 'match'
    WHEN EXISTS (
      SELECT FROM get_listed_profiles(viewer_user_id) WHERE user_id = member_user_id
    ) THEN 'listed'
    WHEN is_shown_to_guardian(viewer_user_id, member_user_id) THEN 'guardian'
  END;
END
$$;
