-- Up Migration

CREATE TABLE memories (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  field_versions jsonb NOT NULL DEFAULT '{}',
  date date NOT NULL,
  title sealed NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON memories (couple_id, date DESC, created_at DESC, id DESC) WHERE deleted_at IS NULL;
CREATE INDEX ON memories (author_id);
