-- Each item of `prompts` is {promptId, answer}. `marriage_plans` maps a question to its answer.
ALTER TABLE profiles
  ADD COLUMN prompts jsonb[] NOT NULL DEFAULT '{}' CHECK (cardinality(prompts) <= 3),
  ADD COLUMN marriage_plans jsonb NOT NULL DEFAULT '{}',
  ADD COLUMN tradition text,
  ADD COLUMN is_convert boolean,
  ADD COLUMN head_covering text,
  ADD COLUMN smoking text,
  ADD COLUMN children_status text,
  ADD COLUMN height_cm smallint;

ALTER TABLE profile_revisions
  ADD COLUMN prompts jsonb[] NOT NULL DEFAULT '{}' CHECK (cardinality(prompts) <= 3),
  -- Null unless the revision changes the gender, with which it is published.
  ADD COLUMN seeking_gender text,
  -- The values of REJECTABLE_FIELDS that the member has yet to correct.
  ADD COLUMN rejected_fields text[] NOT NULL DEFAULT '{}';

CREATE FUNCTION list_unpublished_fields(revision profile_revisions, profile profiles) RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT array_remove(ARRAY[
    CASE WHEN revision.first_name <> profile.first_name THEN 'firstName' END,
    CASE WHEN revision.birth_date <> profile.birth_date THEN 'birthDate' END,
    CASE WHEN revision.gender <> profile.gender THEN 'gender' END,
    CASE WHEN revision.seeking_gender <> profile.seeking_gender THEN 'seekingGender' END,
    CASE WHEN revision.profession <> profile.profession THEN 'profession' END,
    CASE WHEN revision.bio <> profile.bio THEN 'bio' END,
    CASE WHEN revision.prompts <> profile.prompts THEN 'prompts' END
  ], NULL)
$$;

-- A rejected edit that names no field applies to every field that it changes.
UPDATE profile_revisions revision
SET rejected_fields = list_unpublished_fields(revision, profile)
FROM profiles profile
WHERE profile.user_id = revision.user_id
  AND profile.moderation = 'approved'
  AND revision.status = 'rejected';
