-- The photos behind the selfie's current assessment, or null while a comparison is outstanding.
ALTER TABLE selfies ADD COLUMN compared_photo_ids uuid[];
