-- Columns are null until their onboarding step is saved. After onboarding, an edit of a moderated
-- column waits in profile_revisions, and reaches this table only when a moderator approves it.
CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  first_name text,
  birth_date date,
  gender text CHECK (gender IN ('female', 'male')),
  seeking_gender text CHECK (seeking_gender IN ('female', 'male')),
  profession text,
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 500),
  education text,
  languages text[] NOT NULL DEFAULT '{}',
  origins text[] NOT NULL DEFAULT '{}',
  family_status text,
  practice_level smallint CHECK (practice_level BETWEEN 1 AND 5),
  prayer text,
  diet text,
  marriage_timeline text,
  priorities text[] NOT NULL DEFAULT '{}' CHECK (cardinality(priorities) <= 3),
  lat double precision,
  lng double precision,
  city text,
  country_code text,
  verification text NOT NULL DEFAULT 'none'
    CHECK (verification IN ('none', 'pending', 'verified', 'rejected')),
  moderation text NOT NULL DEFAULT 'pending'
    CHECK (moderation IN ('pending', 'approved', 'rejected'))
);

-- A revision's values never change: a later edit supersedes it with a new row, so a decision on
-- an id applies to exactly the text that the moderator saw.
CREATE TABLE profile_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  first_name text NOT NULL,
  birth_date date NOT NULL,
  gender text NOT NULL,
  profession text NOT NULL,
  bio text NOT NULL CHECK (char_length(bio) <= 500),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'superseded')),
  reject_reason text,
  reject_note text,
  labels text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);

CREATE INDEX profile_revisions_user_id ON profile_revisions (user_id);
CREATE UNIQUE INDEX profile_revisions_unpublished ON profile_revisions (user_id)
  WHERE status IN ('pending', 'rejected');

-- An empty array is an advanced filter that is not set.
CREATE TABLE preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  age_min smallint NOT NULL DEFAULT 18 CHECK (age_min >= 18),
  age_max smallint NOT NULL DEFAULT 99 CHECK (age_max BETWEEN age_min AND 99),
  max_distance_km smallint NOT NULL DEFAULT 50 CHECK (max_distance_km BETWEEN 5 AND 500),
  practice_levels smallint[] NOT NULL DEFAULT '{}',
  family_statuses text[] NOT NULL DEFAULT '{}',
  origins text[] NOT NULL DEFAULT '{}',
  languages text[] NOT NULL DEFAULT '{}',
  educations text[] NOT NULL DEFAULT '{}',
  use_soft_filters boolean NOT NULL DEFAULT false,
  -- Stored, so that Discover does not count again for each candidate.
  set_filter_count integer GENERATED ALWAYS AS (
    (practice_levels <> '{}')::integer
    + (family_statuses <> '{}')::integer
    + (origins <> '{}')::integer
    + (languages <> '{}')::integer
    + (educations <> '{}')::integer
  ) STORED
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The app repeats an upload with the same client_id, so a lost response adds no second photo.
  client_id text,
  storage_key text NOT NULL,
  position smallint NOT NULL CHECK (position BETWEEN 0 AND 5),
  moderation text NOT NULL DEFAULT 'pending'
    CHECK (moderation IN ('pending', 'approved', 'rejected')),
  reject_reason text,
  reject_note text,
  labels text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, client_id),
  -- Deferrable, so that one UPDATE can reorder the photos.
  UNIQUE (user_id, position) DEFERRABLE
);
