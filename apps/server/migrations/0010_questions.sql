-- Up Migration

-- The last date on which each question was on screen, including those that were then swapped.
CREATE TABLE shown_questions (
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  question_id text,
  shown_on date NOT NULL,
  PRIMARY KEY (couple_id, question_id)
);

CREATE TABLE question_flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  question_id text NOT NULL,
  reason sealed NOT NULL,
  flagged_on date NOT NULL,
  UNIQUE (couple_id, user_id, question_id)
);
CREATE INDEX ON question_flags (user_id, couple_id, flagged_on, id);

CREATE TABLE avoided_topics (
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  topics sealed NOT NULL,
  written_at timestamptz NOT NULL,
  PRIMARY KEY (couple_id, user_id)
);
CREATE INDEX ON avoided_topics (user_id);

-- Only the latest check-in is ever used, so no history is kept.
CREATE TABLE moods (
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  value sealed NOT NULL,
  written_at timestamptz NOT NULL,
  PRIMARY KEY (couple_id, user_id)
);
CREATE INDEX ON moods (user_id);
