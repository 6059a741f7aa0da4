-- Up Migration

CREATE TABLE events (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL when the event belongs to both partners.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  -- NULL for an imported event whose title was not shared.
  title sealed,
  note sealed,
  busy boolean NOT NULL DEFAULT true,
  -- { start, end, tz, rrule }: one value, so that two edits never combine into an invalid one.
  schedule jsonb NOT NULL,
  -- The local dates that all occurrences lie between; 'infinity' for a routine with no end.
  first_date date NOT NULL,
  last_date date NOT NULL,
  -- Keyed hashes of an imported event's UID, RECURRENCE-ID and content at the last import.
  import_uid text,
  import_instance text,
  import_digest text,
  field_versions jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON events (couple_id, last_date, first_date);
CREATE UNIQUE INDEX ON events (import_uid, import_instance) WHERE import_uid IS NOT NULL;
CREATE INDEX ON events (author_id);
CREATE INDEX ON events (owner_id);

CREATE TABLE event_skips (
  event_id uuid REFERENCES events ON DELETE CASCADE,
  -- The date on which the skipped occurrence starts, in the event's zone.
  date date,
  -- An import replaces only the skips that an earlier import made.
  imported boolean NOT NULL DEFAULT false,
  PRIMARY KEY (event_id, date)
);
