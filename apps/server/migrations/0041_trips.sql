-- Up Migration

CREATE TABLE trips (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title sealed,
  start_date date NOT NULL,
  end_date date NOT NULL,
  -- The ordered array of { placeName, lat, lng }.
  stops sealed,
  created_at timestamptz NOT NULL,
  field_versions jsonb NOT NULL DEFAULT '{}',
  CHECK (end_date >= start_date)
);
CREATE INDEX ON trips (couple_id, start_date, id);
CREATE INDEX ON trips (couple_id, end_date);
CREATE INDEX ON trips (author_id);
