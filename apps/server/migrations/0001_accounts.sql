-- Up Migration

-- Base64 of an AES-256-GCM box; see src/utils/sealing.js.
CREATE DOMAIN sealed AS text;

-- One row, sealed under SECRET_KEY, so that a server with another key refuses to start.
CREATE TABLE secret_key_check (
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  probe sealed NOT NULL
);

-- The column layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE couples (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  wrapped_key sealed NOT NULL,
  paired_on date NOT NULL,
  unpaired_at timestamptz,
  -- Incremented whenever the row is locked for a write, which invalidates cached reads.
  revision bigint NOT NULL DEFAULT 0,
  premium boolean NOT NULL DEFAULT false,
  premium_until timestamptz,
  meet_at timestamptz,
  -- current_day, streak and harmony hold until rollover_at, the next 07:00 of either partner.
  rollover_at timestamptz NOT NULL DEFAULT 'epoch',
  current_day date,
  streak integer NOT NULL DEFAULT 0 CHECK (streak >= 0),
  best_streak integer NOT NULL DEFAULT 0,
  last_both_active date,
  unlocked_day_count integer NOT NULL DEFAULT 0,
  harmony integer CHECK (harmony BETWEEN 0 AND 100),
  CHECK (NOT premium OR premium_until IS NOT NULL)
);
CREATE INDEX ON couples (unpaired_at) WHERE unpaired_at IS NOT NULL;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text,
  birth_date date,
  avatar jsonb NOT NULL,
  tz text NOT NULL DEFAULT 'UTC',
  sensitive_opt_in boolean NOT NULL DEFAULT false,
  push_token text,
  reminder_time text,
  couple_id uuid REFERENCES couples,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (couple_id);

ALTER TABLE couples ADD premium_buyer_id uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON couples (premium_buyer_id) WHERE premium_buyer_id IS NOT NULL;

-- Outlives users.couple_id, for the export and for pairing again after unpairing.
CREATE TABLE couple_members (
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- The name at unpairing: an ex-partner sees no later change.
  former_name text,
  PRIMARY KEY (couple_id, user_id)
);
CREATE INDEX ON couple_members (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE verification_codes (
  request_key text PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE invites (
  code text PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  used boolean NOT NULL DEFAULT false
);

-- The X-Write-Id of each applied outbox entry, so that a replay changes nothing.
CREATE TABLE applied_writes (
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  write_id uuid,
  PRIMARY KEY (couple_id, write_id)
);
