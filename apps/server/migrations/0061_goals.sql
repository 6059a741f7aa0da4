-- Up Migration

CREATE TABLE goals (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title sealed,
  target_cents bigint NOT NULL CHECK (target_cents > 0),
  currency text NOT NULL,
  reached boolean NOT NULL DEFAULT false,
  field_versions jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON goals (couple_id, (NOT reached), created_at, id);
CREATE INDEX ON goals (author_id);

CREATE TABLE deposits (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  goal_id uuid NOT NULL REFERENCES goals ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Negative for a withdrawal.
  cents bigint NOT NULL CHECK (cents <> 0),
  date date NOT NULL,
  note sealed,
  field_versions jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON deposits (goal_id, date, created_at, id);
CREATE INDEX ON deposits (couple_id);
CREATE INDEX ON deposits (author_id);
CREATE INDEX ON deposits (user_id);

-- One row per goal and partner. The sum is stored on write, so that no read adds up the history.
CREATE TABLE goal_members (
  goal_id uuid REFERENCES goals ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  saved_cents bigint NOT NULL,
  celebrated boolean NOT NULL DEFAULT false,
  PRIMARY KEY (goal_id, user_id)
);
CREATE INDEX ON goal_members (user_id);
