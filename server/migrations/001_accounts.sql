CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL,
  -- HMAC of auth_subject. It links the account to suspended_subjects.
  subject_hash text NOT NULL,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'onboarding'
    CHECK (status IN ('onboarding', 'active', 'suspended', 'deleted')),
  locale text NOT NULL DEFAULT 'en' CHECK (locale IN ('fr', 'en')),
  time_zone text NOT NULL DEFAULT 'UTC',
  is_paused boolean NOT NULL DEFAULT false,
  is_premium boolean NOT NULL DEFAULT false,
  premium_until timestamptz,
  notifies_matches boolean NOT NULL DEFAULT true,
  notifies_messages boolean NOT NULL DEFAULT true,
  terms_accepted_at timestamptz,
  sensitive_data_consented_at timestamptz,
  onboarded_at timestamptz,
  suspended_at timestamptz,
  suspension_reason text,
  suspension_note text,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

-- Signing in after a deletion creates a second account for the same subject.
CREATE UNIQUE INDEX users_auth_subject ON users (auth_subject) WHERE status <> 'deleted';
CREATE INDEX users_subject_hash ON users (subject_hash);
CREATE INDEX users_deleted_at ON users (deleted_at) WHERE status = 'deleted';
CREATE INDEX users_suspended_at ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

-- The only record that survives the purge of an account.
CREATE TABLE suspended_subjects (subject_hash text PRIMARY KEY);

-- One row for each signed-in phone.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_family_hash text NOT NULL UNIQUE,
  refresh_token_hash text NOT NULL,
  previous_refresh_token_hash text,
  push_token text UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);
