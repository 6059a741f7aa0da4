-- Up Migration

CREATE TABLE todos (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  field_versions jsonb NOT NULL DEFAULT '{}',
  -- Null once the account that wrote it is deleted.
  text sealed,
  assignee_id uuid REFERENCES users ON DELETE SET NULL,
  done_at timestamptz,
  -- Versioned like any other field, so that deleting and undoing merge in any order.
  deleted_at timestamptz
);
CREATE INDEX ON todos (couple_id);
CREATE INDEX ON todos (author_id);
CREATE INDEX ON todos (assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX ON todos (couple_id, created_at, id) WHERE done_at IS NULL AND deleted_at IS NULL;
CREATE INDEX ON todos (couple_id, done_at, id) WHERE done_at IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX ON todos (deleted_at) WHERE deleted_at IS NOT NULL;
