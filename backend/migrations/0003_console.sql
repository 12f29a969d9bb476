-- Up Migration

CREATE TABLE administrators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  role text NOT NULL CHECK (role IN ('administrator', 'document_manager')),
  disabled boolean NOT NULL DEFAULT false,
  -- A console session is valid while it holds this value.
  session_version uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now()
);

-- connect-pg-simple defines the column names.
CREATE TABLE console_sessions (
  sid text PRIMARY KEY,
  sess json NOT NULL,
  expire timestamptz NOT NULL
);
CREATE INDEX console_sessions_expire_index ON console_sessions (expire);

-- An entry holds ids and no name or title, so it can outlive the erasure of its subject.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- NULL for the command line.
  administrator_id uuid REFERENCES administrators,
  action text NOT NULL,
  -- A user or, for the command line's actions, an administrator.
  account_id uuid,
  project_id uuid,
  document_id uuid,
  role text
);
