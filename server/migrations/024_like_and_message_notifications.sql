ALTER TABLE users ADD COLUMN notifies_likes boolean NOT NULL DEFAULT true;

CREATE UNIQUE INDEX notifications_one_like ON notifications (user_id) WHERE type = 'like';

-- The last unread message of a chat is its own notification, so sending writes no further row.
-- Existing messages count as seen.
ALTER TABLE messages ADD COLUMN is_notification_seen boolean NOT NULL DEFAULT true;
ALTER TABLE messages ALTER COLUMN is_notification_seen SET DEFAULT false;
