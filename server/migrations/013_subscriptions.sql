-- The store subscriptions that a verified receipt has proved. A member can have one in each store,
-- and users.premium_until is the latest of their expiry times.
CREATE TABLE subscriptions (
  -- The store's identifier, which stays the same across renewals.
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
