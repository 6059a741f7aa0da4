-- Up Migration

CREATE TABLE stickers (
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  code text,
  earned_on date NOT NULL,
  PRIMARY KEY (couple_id, code)
);

-- Each partner sees a sticker's celebration once, on whichever phone they open first.
CREATE TABLE sticker_views (
  couple_id uuid,
  code text,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (couple_id, code, user_id),
  FOREIGN KEY (couple_id, code) REFERENCES stickers ON DELETE CASCADE
);
CREATE INDEX ON sticker_views (user_id);
