-- Up Migration

-- A question that a partner wrote. It is queued for as long as no day refers to it.
CREATE TABLE own_questions (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text sealed NOT NULL,
  created_at timestamptz NOT NULL,
  field_versions jsonb NOT NULL DEFAULT '{}'
);
CREATE INDEX ON own_questions (couple_id);
CREATE INDEX ON own_questions (author_id);

CREATE TABLE days (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  date date NOT NULL,
  -- The id of a question in content/questions, or else of a row in own_questions.
  question_id text NOT NULL,
  own_question_id uuid REFERENCES own_questions ON DELETE SET NULL,
  -- The current experience that shaped the choice of question, if one did.
  signal text,
  secret_id text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'half', 'unlocked')),
  -- A time zone change shortened or skipped this day, so it cannot end the streak.
  excused boolean NOT NULL DEFAULT false,
  -- A checkpoint, so that recomputing the streak reads recent days only.
  streak_before integer NOT NULL DEFAULT 0,
  UNIQUE (couple_id, date)
);
CREATE INDEX ON days (couple_id, date) WHERE state <> 'unlocked';
CREATE UNIQUE INDEX ON days (own_question_id) WHERE own_question_id IS NOT NULL;

CREATE TABLE answers (
  day_id uuid REFERENCES days ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  text sealed NOT NULL,
  on_time boolean NOT NULL,
  written_at timestamptz NOT NULL,
  -- This user's response to the partner's answer, after the unlock.
  reaction text,
  reaction_written_at timestamptz NOT NULL DEFAULT '-infinity',
  reply sealed,
  reply_written_at timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (day_id, user_id)
);
CREATE INDEX ON answers (user_id);

-- The zones that a partner recently left, for judging what was written offline before the move.
CREATE TABLE former_time_zones (
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tz text NOT NULL,
  ended_at timestamptz NOT NULL
);
CREATE INDEX ON former_time_zones (couple_id);
CREATE INDEX ON former_time_zones (user_id);
