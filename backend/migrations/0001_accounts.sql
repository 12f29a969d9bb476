-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL DEFAULT 'guide' CHECK (role IN ('guide', 'staff')),
  locale text NOT NULL DEFAULT 'ko' CHECK (locale IN ('ko', 'mn')),
  approved boolean NOT NULL DEFAULT false,
  disabled boolean NOT NULL DEFAULT false,
  -- Every session that was authenticated earlier is revoked, whether or not it has a row.
  sessions_valid_from timestamptz NOT NULL DEFAULT now(),
  last_sync_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- An id in this table is never assigned again.
CREATE TABLE erased_users (id uuid PRIMARY KEY);

-- The row of a revoked session is kept: without it, a refresh would start the session again.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  authenticated_at timestamptz NOT NULL,
  highest_used_generation integer NOT NULL,
  revoked boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  authenticated_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

CREATE TABLE password_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
