-- The indexed copy of discoverable_profiles, maintained by refreshSearchProfile. It holds only what
-- Discover filters and sorts on. Index keys have a fixed width, as text keys double the scan time.
CREATE TABLE search_profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  is_female boolean,
  seeks_female boolean,
  birth_date date,
  age_min smallint,
  age_max smallint,
  -- The location, as a point on the unit sphere.
  unit_x double precision,
  unit_y double precision,
  unit_z double precision,
  practice_level smallint,
  priority_mask integer,
  timeline_index smallint,
  prayer_index smallint,
  diet_index smallint,
  family_status text,
  education text,
  origins text[],
  languages text[]
);

-- Covers every column, so that Discover is one index-only scan of a band of latitude.
CREATE INDEX search_profiles_location ON search_profiles
  (is_female, seeks_female, unit_z, birth_date, age_min, age_max, unit_y, unit_x)
  INCLUDE (user_id, practice_level, priority_mask, timeline_index, prayer_index, diet_index,
           family_status, education, origins, languages);

-- One bit for each value of PRIORITIES in common/enums.js.
CREATE FUNCTION build_priority_mask(priorities text[]) RETURNS integer
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  priority text;
  mask integer := 0;
BEGIN
  FOREACH priority IN ARRAY priorities LOOP
    mask := mask | (1 << array_position(
      ARRAY['faith', 'family', 'children', 'career', 'learning', 'community', 'travel', 'health',
            'financial_stability', 'simple_living'],
      priority
    ));
  END LOOP;
  RETURN mask;
END
$$;

-- Also serves the members who are not discoverable, such as a paused match or an unverified viewer.
CREATE FUNCTION build_search_profile(profile profiles, preference preferences)
RETURNS search_profiles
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
    profile.languages
  )::search_profiles
$$;

-- The members who may be shown to others.
CREATE VIEW discoverable_profiles AS
SELECT (build_search_profile(profile, preference)).*
FROM profiles profile
JOIN preferences preference ON preference.user_id = profile.user_id
JOIN users ON users.id = profile.user_id
WHERE users.status = 'active'
  AND NOT users.is_paused
  AND profile.verification = 'verified'
  AND profile.moderation = 'approved'
  AND EXISTS (
    SELECT FROM photos WHERE photos.user_id = profile.user_id AND photos.moderation = 'approved'
  );

-- The members who may see others. Everyone else sees only their matches.
CREATE VIEW eligible_viewers AS
SELECT user_id FROM profiles WHERE verification IN ('pending', 'verified');

-- The members whom the viewer may find in Discover and Liked you, and swipe on.
CREATE FUNCTION get_listed_profiles(viewer_user_id uuid) RETURNS SETOF search_profiles
LANGUAGE sql STABLE AS $$
  SELECT candidate.*
  FROM search_profiles candidate
  WHERE EXISTS (SELECT FROM eligible_viewers WHERE user_id = viewer_user_id)
    AND candidate.user_id <> viewer_user_id
    AND NOT EXISTS (
      SELECT FROM hidden_pairs pair
      WHERE pair.viewer_id = viewer_user_id AND pair.user_id = candidate.user_id
    )
$$;

-- What the viewer may see of a member: 'owner', 'match', 'listed', or null for nothing.
-- Every photo request calls it, so it is in PL/pgSQL, which keeps its plan for the connection.
CREATE FUNCTION get_access_level(viewer_user_id uuid, member_user_id uuid) RETURNS text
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
  END;
END
$$;
