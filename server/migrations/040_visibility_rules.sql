-- The members who have passed every check. Only they can enter a new match.
CREATE VIEW approved_members AS
SELECT users.id AS user_id, users.is_paused, users.is_idle
FROM users
JOIN profiles profile ON profile.user_id = users.id
WHERE users.status = 'active'
  AND profile.verification = 'verified'
  AND profile.moderation = 'approved'
  AND EXISTS (SELECT FROM photos WHERE photos.user_id = users.id AND photos.moderation = 'approved');

-- The members who may be shown to others.
CREATE OR REPLACE VIEW discoverable_profiles AS
SELECT (build_search_profile(profile, preference)).*
FROM approved_members member
JOIN profiles profile USING (user_id)
JOIN preferences preference USING (user_id)
WHERE NOT member.is_paused AND NOT member.is_idle;
