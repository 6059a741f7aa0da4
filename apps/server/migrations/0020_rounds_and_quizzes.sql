-- Up Migration

-- Running totals, so that recomputing harmony never reads the couple's history.
ALTER TABLE couples
  ADD finished_round_count integer NOT NULL DEFAULT 0,
  ADD matched_round_count integer NOT NULL DEFAULT 0,
  ADD quiz_closeness double precision CHECK (quiz_closeness BETWEEN 0 AND 1),
  ADD CHECK (matched_round_count <= finished_round_count);

CREATE TABLE rounds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  number integer NOT NULL,
  prompt_id text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'skipped', 'finished')),
  finished_at timestamptz,
  UNIQUE (couple_id, number),
  CHECK ((state = 'finished') = (finished_at IS NOT NULL))
);
CREATE UNIQUE INDEX ON rounds (couple_id) WHERE state = 'open';
CREATE INDEX ON rounds (couple_id, number) WHERE state = 'finished';

CREATE TABLE round_responses (
  round_id uuid REFERENCES rounds ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  response sealed NOT NULL,
  reveal_seen boolean NOT NULL DEFAULT false,
  PRIMARY KEY (round_id, user_id)
);
CREATE INDEX ON round_responses (user_id);

-- taken_on is set once both partners have submitted.
CREATE TABLE quizzes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  taken_on date,
  UNIQUE (couple_id, taken_on)
);
CREATE UNIQUE INDEX ON quizzes (couple_id) WHERE taken_on IS NULL;

CREATE TABLE quiz_responses (
  quiz_id uuid REFERENCES quizzes ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  answers sealed NOT NULL,
  submitted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (quiz_id, user_id)
);
CREATE INDEX ON quiz_responses (user_id);
