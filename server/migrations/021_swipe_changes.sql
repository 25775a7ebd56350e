ALTER TABLE swipes
  -- A like that its recipient could not see when it was sent, and that is delivered later.
  ADD COLUMN is_held boolean NOT NULL DEFAULT false,
  -- The recipient has been notified of a like from this sender. No change of action resets it.
  ADD COLUMN was_notified boolean NOT NULL DEFAULT false,
  -- The pair has or had a match. The row of an ended match is deleted after 30 days.
  ADD COLUMN was_matched boolean NOT NULL DEFAULT false;

-- Before is_held, every mutual like made a match.
UPDATE swipes
SET was_matched = true
FROM swipes answer
WHERE answer.from_user = swipes.to_user AND answer.to_user = swipes.from_user
  AND swipes.action <> 'pass' AND answer.action <> 'pass';

CREATE INDEX swipes_held ON swipes (from_user, to_user) WHERE is_held;

-- The order of GET /swipes, read backwards.
CREATE INDEX swipes_history ON swipes (from_user, (action = 'pass'), created_at, to_user)
  WHERE NOT was_matched;

-- Every existing member counts as active today.
ALTER TABLE users
  ADD COLUMN last_active_on date NOT NULL DEFAULT current_date,
  ADD COLUMN is_idle boolean NOT NULL DEFAULT false;

CREATE INDEX users_last_active_on ON users (last_active_on) WHERE NOT is_idle;
