-- What a member quotes to support, such as 4F2A-9C1B-77D0. Other members can read a user id, so
-- this is random instead of derived from it.
ALTER TABLE users ADD COLUMN support_id text NOT NULL UNIQUE
  DEFAULT regexp_replace(upper(right(gen_random_uuid()::text, 12)), '(.{4})(.{4})', '\1-\2-');
