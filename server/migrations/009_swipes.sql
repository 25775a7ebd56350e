CREATE TABLE swipes (
  from_user uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_user uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  action text NOT NULL CHECK (action IN ('like', 'pass', 'superlike')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (from_user, to_user)
);

CREATE INDEX swipes_to_user ON swipes (to_user);

CREATE TABLE daily_quotas (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date_local date NOT NULL,
  discoveries_used integer NOT NULL DEFAULT 0,
  super_likes_used integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, date_local)
);
