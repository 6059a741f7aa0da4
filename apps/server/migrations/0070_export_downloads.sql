-- Up Migration

-- Export downloads that have not finished. One runs until lease_expires_at, and has failed after it.
CREATE TABLE export_downloads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  couple_id uuid NOT NULL,
  user_id uuid NOT NULL,
  lease_expires_at timestamptz NOT NULL,
  FOREIGN KEY (couple_id, user_id) REFERENCES couple_members ON DELETE CASCADE
);
CREATE INDEX ON export_downloads (couple_id, user_id);
CREATE INDEX ON export_downloads (user_id);
