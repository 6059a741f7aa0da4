-- Up Migration

-- A wish is on its author's list.
CREATE TABLE wishes (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title sealed NOT NULL,
  note sealed,
  url sealed,
  fulfilled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  field_versions jsonb NOT NULL DEFAULT '{}'
);
CREATE INDEX ON wishes (couple_id, author_id, (NOT fulfilled), created_at, id);
CREATE INDEX ON wishes (author_id);
