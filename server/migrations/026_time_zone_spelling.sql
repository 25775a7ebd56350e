-- 1.0.0 stored a time zone in whatever letter case it was sent.
UPDATE users
SET time_zone = zone.name
FROM pg_timezone_names zone
WHERE lower(zone.name) = lower(users.time_zone) AND zone.name <> users.time_zone;
