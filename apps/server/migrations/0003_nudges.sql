-- Up Migration

-- Holds each sender's latest nudge only.
CREATE TABLE nudges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sent_at timestamptz NOT NULL,
  seen boolean NOT NULL DEFAULT false,
  UNIQUE (couple_id, from_id)
);
CREATE INDEX ON nudges (from_id);
CREATE INDEX ON nudges (to_id);
