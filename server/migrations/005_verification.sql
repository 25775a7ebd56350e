-- A used challenge is kept as the record of an attempt, for the daily limit.
CREATE TABLE selfie_challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  pose text NOT NULL,
  expires_at timestamptz NOT NULL,
  used_at timestamptz
);

CREATE INDEX selfie_challenges_user_id ON selfie_challenges (user_id);

-- The frames are stored unmirrored. Face descriptors are never stored.
CREATE TABLE selfies (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  front_storage_key text NOT NULL,
  pose_storage_key text NOT NULL,
  pose text NOT NULL,
  allows_face_matching boolean NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'verified', 'rejected')),
  face_match_score double precision,
  detected_pose text,
  failed_checks text[] NOT NULL DEFAULT '{}',
  reject_reason text,
  reject_note text,
  created_at timestamptz NOT NULL
);

CREATE INDEX selfies_user_id ON selfies (user_id, created_at);
