-- users.premium_until is the latest of this time and each subscription's expiry or grace period.
ALTER TABLE users ADD COLUMN premium_granted_until timestamptz;

ALTER TABLE subscriptions
  -- The store has confirmed that the subscription ended, or its grace period has run out.
  ADD COLUMN has_lapsed boolean NOT NULL DEFAULT false,
  -- Set while the store has not said whether the subscription renewed at expires_at.
  ADD COLUMN grace_until timestamptz;

UPDATE subscriptions
SET has_lapsed = true
FROM users
WHERE users.id = subscriptions.user_id AND NOT users.is_premium;

-- A cancellation can overtake its upload, which this row then refuses.
CREATE TABLE cancelled_uploads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, client_id)
);
