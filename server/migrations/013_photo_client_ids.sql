-- The app repeats an upload with the same client_id, so a lost response adds no second photo.
ALTER TABLE photos ADD COLUMN client_id text, ADD UNIQUE (user_id, client_id);
