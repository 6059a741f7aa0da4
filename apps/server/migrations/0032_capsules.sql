-- Up Migration

CREATE TABLE capsules (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('text', 'photo', 'voice')),
  body sealed,
  media_key uuid UNIQUE REFERENCES media ON DELETE CASCADE,
  open_on date NOT NULL,
  -- Who has tapped open, and who has then been shown the opening.
  tapped_by text[] NOT NULL DEFAULT '{}' CHECK (tapped_by <@ '{author,recipient}'),
  seen_by text[] NOT NULL DEFAULT '{}' CHECK (seen_by <@ tapped_by),
  created_at timestamptz NOT NULL,
  CHECK ((type = 'text') = (media_key IS NULL))
);
CREATE INDEX ON capsules (couple_id, open_on, id);
CREATE INDEX ON capsules (couple_id, open_on, id) WHERE cardinality(seen_by) < 2;
CREATE INDEX ON capsules (author_id);

CREATE TRIGGER delete_detached_media AFTER DELETE OR UPDATE OF media_key ON capsules
  FOR EACH ROW EXECUTE FUNCTION delete_detached_media('media_key');
