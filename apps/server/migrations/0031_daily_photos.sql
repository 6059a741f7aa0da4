-- Up Migration

CREATE TABLE daily_photos (
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  date date,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- NULL once the photo of a past day is removed: that day cannot be filled in again.
  media_key uuid UNIQUE REFERENCES media ON DELETE CASCADE,
  posted_at timestamptz NOT NULL,
  PRIMARY KEY (couple_id, date, user_id)
);
CREATE INDEX ON daily_photos (user_id);

CREATE TRIGGER delete_detached_media AFTER DELETE OR UPDATE OF media_key ON daily_photos
  FOR EACH ROW EXECUTE FUNCTION delete_detached_media('media_key');
