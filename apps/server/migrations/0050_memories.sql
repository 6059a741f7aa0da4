-- Up Migration

CREATE TABLE memories (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  field_versions jsonb NOT NULL DEFAULT '{}',
  date date NOT NULL,
  title sealed,
  text sealed,
  -- { placeName, lat, lng } as one value, so that concurrent edits cannot mix two places.
  place sealed,
  trip_id uuid REFERENCES trips ON DELETE SET NULL,
  voice_key uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  -- No foreign keys: both may name attachments that are still uploading.
  cover_id uuid,
  attachment_order uuid[] NOT NULL DEFAULT '{}',
  expense_count integer NOT NULL DEFAULT 0,
  -- Incremented by every expense write, so that settling can detect an outdated screen.
  expenses_version integer NOT NULL DEFAULT 0,
  settled boolean NOT NULL DEFAULT false,
  deleted_at timestamptz
);
CREATE INDEX ON memories (couple_id, date, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX ON memories (couple_id, date, created_at, id) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON memories (couple_id, date, created_at, id)
  WHERE deleted_at IS NULL AND NOT settled AND expense_count > 0;
CREATE INDEX ON memories (trip_id, date, created_at, id) WHERE trip_id IS NOT NULL;
CREATE INDEX ON memories (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON memories (couple_id);
CREATE INDEX ON memories (author_id);

CREATE TABLE memory_attachments (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
  media_key uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
  -- A copy of media.kind, so that a diary page reads only its covers from that table.
  kind text NOT NULL CHECK (kind IN ('photo', 'video'))
);
CREATE INDEX ON memory_attachments (memory_id, created_at, id);
CREATE INDEX ON memory_attachments (couple_id);
CREATE INDEX ON memory_attachments (author_id);

CREATE TRIGGER delete_detached_media AFTER DELETE ON memory_attachments
  FOR EACH ROW EXECUTE FUNCTION delete_detached_media('media_key');
CREATE TRIGGER delete_detached_media AFTER DELETE OR UPDATE OF voice_key ON memories
  FOR EACH ROW EXECUTE FUNCTION delete_detached_media('voice_key');

-- The text that lost a concurrent edit, kept for its author alone.
CREATE TABLE replaced_texts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  text sealed NOT NULL
);
CREATE INDEX ON replaced_texts (memory_id);
CREATE INDEX ON replaced_texts (author_id);

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  field_versions jsonb NOT NULL DEFAULT '{}',
  memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
  name sealed,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  payer_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON expenses (memory_id, created_at, id);
CREATE INDEX ON expenses (couple_id);
CREATE INDEX ON expenses (author_id);
CREATE INDEX ON expenses (payer_id);
