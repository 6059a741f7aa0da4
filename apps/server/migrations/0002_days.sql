-- Up Migration

CREATE TABLE days (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  date date NOT NULL,
  question_id text NOT NULL,
  secret_id text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'half', 'unlocked')),
  -- A time zone change shortened or skipped this day, so it cannot end the streak.
  excused boolean NOT NULL DEFAULT false,
  -- A checkpoint, so that recomputing the streak reads recent days only.
  streak_before integer NOT NULL DEFAULT 0,
  UNIQUE (couple_id, date)
);

CREATE TABLE answers (
  day_id uuid REFERENCES days ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  text sealed NOT NULL,
  on_time boolean NOT NULL,
  written_at timestamptz NOT NULL,
  PRIMARY KEY (day_id, user_id)
);
CREATE INDEX ON answers (user_id);
