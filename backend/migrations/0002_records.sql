-- Up Migration

-- A deleted row is a tombstone. Its content columns keep their values until a deletion request
-- erases them, and are null when the record arrived already deleted.
CREATE TABLE projects (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text,
  note text,
  start_date date,
  end_date date,
  status text CHECK (status IN ('draft', 'recording', 'paused', 'ended')),
  recording_started_at timestamptz,
  ended_at timestamptz,
  created_at timestamptz,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  content_revision uuid NOT NULL DEFAULT gen_random_uuid(),
  CONSTRAINT projects_date_order CHECK (end_date >= start_date),
  CONSTRAINT projects_live_content CHECK (
    deleted OR (name, start_date, end_date, status, created_at) IS NOT NULL
  )
);
CREATE INDEX projects_owner_id ON projects (owner_id);

-- Point ids are unique per owner, so one user's ids neither block nor reveal another's.
CREATE TABLE track_points (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  altitude_m double precision,
  speed_mps double precision,
  recorded_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (project_id, id),
  UNIQUE (owner_id, id)
);

-- The statement that inserts points maintains the totals. The length is calculated later, and is
-- current when measured_point_count equals point_count.
CREATE TABLE route_days (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  local_date date NOT NULL,
  point_count integer NOT NULL,
  -- The sum of the last 32 bits of each point id.
  point_id_sum bigint NOT NULL,
  first_point_id uuid NOT NULL,
  last_point_id uuid NOT NULL,
  measured_point_count integer NOT NULL DEFAULT 0,
  last_measured_point_id uuid,
  length_m double precision NOT NULL DEFAULT 0,
  gap_length_m double precision NOT NULL DEFAULT 0,
  PRIMARY KEY (project_id, local_date)
);

CREATE TABLE pins (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  category_id text,
  lat double precision,
  lng double precision,
  memo text,
  local_date date,
  created_at timestamptz,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  CONSTRAINT pins_live_content CHECK (
    deleted OR (category_id, lat, lng, memo, local_date, created_at) IS NOT NULL
  )
);
CREATE INDEX pins_project_id ON pins (project_id);

-- Photos and documents share one id space, that of /media/:remoteId. The tombstone of an id that
-- was never uploaded may have no parent, and then has no kind.
CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  project_id uuid REFERENCES projects ON DELETE CASCADE,
  pin_id uuid REFERENCES pins ON DELETE CASCADE,
  kind text GENERATED ALWAYS AS (
    CASE WHEN pin_id IS NOT NULL THEN 'photo' WHEN project_id IS NOT NULL THEN 'document' END
  ) STORED,
  -- Relative to MEDIA_DIRECTORY.
  file_path text UNIQUE,
  mime_type text,
  bytes integer,
  width integer,
  height integer,
  taken_at timestamptz,
  title text,
  -- The id of a user or of an administrator.
  uploaded_by text,
  first_downloaded_at timestamptz,
  created_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  deleted boolean NOT NULL DEFAULT false,
  CONSTRAINT media_file_until_deleted CHECK (deleted = (file_path IS NULL)),
  CONSTRAINT media_live_content CHECK (
    deleted OR (project_id, mime_type, bytes, created_at) IS NOT NULL AND (
      (pin_id, width, height, taken_at) IS NOT NULL OR (title, uploaded_by) IS NOT NULL
    )
  )
);
CREATE INDEX media_owner_id ON media (owner_id);
CREATE INDEX media_project_id ON media (project_id);
CREATE INDEX media_pin_id ON media (pin_id);

-- Written by the transaction that deletes a record, so its files are removed even after a crash.
CREATE TABLE pending_file_deletions (
  -- A file or a project's directory, relative to MEDIA_DIRECTORY.
  file_path text PRIMARY KEY CHECK (file_path LIKE 'projects/_%')
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  project_ids uuid[] NOT NULL,
  -- requested_at is the phone's time; received_at and completed_at are the server's.
  requested_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  completed_at timestamptz,
  status text GENERATED ALWAYS AS (
    CASE WHEN completed_at IS NULL THEN 'sent' ELSE 'done' END
  ) STORED
);
CREATE INDEX deletion_requests_user_id ON deletion_requests (user_id);
