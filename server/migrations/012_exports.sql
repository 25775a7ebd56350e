CREATE TABLE data_exports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A new export replaces the member's previous one.
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'requested' CHECK (status IN ('requested', 'ready', 'expired')),
  file_key text,
  requested_at timestamptz NOT NULL,
  expires_at timestamptz,
  CHECK ((status = 'ready') = (file_key IS NOT NULL))
);

CREATE INDEX data_exports_expires_at ON data_exports (expires_at) WHERE status = 'ready';
