-- Up Migration

CREATE TABLE media (
  key uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text,
  kind text NOT NULL CHECK (kind IN ('photo', 'video', 'audio')),
  mime_type text NOT NULL,
  width integer,
  height integer,
  duration_seconds real,
  -- Set if and only if a thumbnail file exists.
  thumbhash sealed,
  -- A locked item is served to nobody, not even through a URL that was signed earlier.
  state text NOT NULL DEFAULT 'uploaded' CHECK (state IN ('uploaded', 'attached', 'locked')),
  created_at timestamptz NOT NULL,
  UNIQUE (couple_id, author_id, idempotency_key)
);
CREATE INDEX ON media (author_id);
CREATE INDEX ON media (created_at) WHERE state = 'uploaded';

-- Keys whose files may exist without a media row: deleted items and unfinished uploads.
CREATE TABLE media_file_removals (
  key uuid PRIMARY KEY,
  -- Lets a request remove its own couple's files only. NULL for an unfinished upload.
  couple_id uuid,
  due_at timestamptz NOT NULL DEFAULT 'epoch'
);
CREATE INDEX ON media_file_removals (due_at, key);
CREATE INDEX ON media_file_removals (couple_id, due_at, key);

CREATE FUNCTION queue_media_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_file_removals (key, couple_id) VALUES (OLD.key, OLD.couple_id);
  RETURN NULL;
END $$;

-- A trigger also sees the rows that a foreign key deletes.
CREATE TRIGGER queue_media_file_removal AFTER DELETE ON media
  FOR EACH ROW EXECUTE FUNCTION queue_media_file_removal();

-- For every table that references media. The argument is the name of the referencing column.
CREATE FUNCTION delete_detached_media() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_key uuid := to_jsonb(OLD) ->> TG_ARGV[0];
  new_key uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF old_key IS DISTINCT FROM new_key THEN
    DELETE FROM media WHERE key = old_key;
  END IF;
  RETURN NULL;
END $$;
