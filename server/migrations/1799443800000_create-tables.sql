-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  contact_email text,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The account's latest sync cursor. It stays at the epoch until the first record arrives.
  last_changed_at timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The provider's refresh token as a JWE, kept only to revoke it when the account is deleted.
  encrypted_refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_by_account ON identities (account_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  refreshed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE refresh_tokens (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  token_hash text NOT NULL,
  predecessor_hash text,
  PRIMARY KEY (session_id, token_hash)
);

-- account_id has no foreign key, because PostgreSQL would check it once for each row of a push.
-- Every writer holds the account's row lock instead, and deleting an account deletes its records.
CREATE TABLE records (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  -- The server's timestamp: unique within the account, and increasing in commit order.
  changed_at timestamptz NOT NULL,
  kind text COLLATE "C" NOT NULL,
  -- The device's timestamps in toISOString format, stored as they are returned.
  updated_at text NOT NULL,
  deleted_at text,
  -- NULL in a tombstone. Unlike jsonb, json keeps the canonical key order.
  fields json,
  PRIMARY KEY (account_id, id, kind),
  CHECK (fields IS NOT NULL OR deleted_at IS NOT NULL)
);

-- The predicate holds for every row. It keeps lookups by id off this index, which the planner
-- would otherwise choose for an account that is newer than the table's statistics.
CREATE INDEX records_by_change ON records (account_id, changed_at) WHERE changed_at IS NOT NULL;

CREATE INDEX records_to_purge ON records (changed_at)
  WHERE deleted_at IS NOT NULL AND (fields IS NOT NULL OR kind = 'business');
