-- The notifications that no phone of the member has shown yet. A row is deleted once it is seen.
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  match_id uuid REFERENCES matches ON DELETE CASCADE,
  reason text,
  created_at timestamptz NOT NULL,
  CHECK ((type = 'match') = (match_id IS NOT NULL))
);

CREATE INDEX notifications_user_id ON notifications (user_id, created_at);
CREATE INDEX notifications_match_id ON notifications (match_id);
