import type { Migration } from '../openDatabase';

// A tombstone keeps its ids and `updated_at`; its content columns are NULL.
// `is_uploaded` is 1 while the server is known to hold some version of the record.
export const CREATE_RECORD_TABLES: Migration = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    note TEXT,
    start_date TEXT,
    end_date TEXT,
    status TEXT,
    recording_started_at TEXT,
    ended_at TEXT,
    created_at TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    is_uploaded INTEGER NOT NULL DEFAULT 0,
    is_opened INTEGER NOT NULL DEFAULT 0,
    content_revision TEXT,
    remote_point_count INTEGER NOT NULL DEFAULT 0,
    point_cursor TEXT
  )`,
  'CREATE INDEX projects_by_creation ON projects (deleted, created_at, id)',
  'CREATE INDEX projects_by_status ON projects (status, deleted, created_at, id)',

  `CREATE TABLE pins (
    id TEXT PRIMARY KEY NOT NULL,
    project_id TEXT NOT NULL REFERENCES projects (id),
    category_id TEXT,
    lat REAL,
    lng REAL,
    memo TEXT,
    search_text TEXT,
    local_date TEXT,
    created_at TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    is_uploaded INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX pins_by_project ON pins (project_id, deleted, created_at, id)',
  'CREATE INDEX pins_by_category ON pins (category_id, deleted, created_at, id)',
  // `search_text` is in the index, so a search reads table rows only for matches.
  'CREATE INDEX pins_by_creation ON pins (deleted, created_at, id, search_text)',

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    pin_id TEXT NOT NULL REFERENCES pins (id),
    width INTEGER,
    height INTEGER,
    bytes INTEGER,
    taken_at TEXT,
    updated_at TEXT,
    deleted INTEGER NOT NULL,
    is_uploaded INTEGER NOT NULL DEFAULT 0,
    has_file INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX photos_by_pin ON photos (pin_id, id)',
  'CREATE INDEX photos_without_file ON photos (pin_id) WHERE deleted = 0 AND has_file = 0',

  `CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    project_id TEXT NOT NULL REFERENCES projects (id),
    title TEXT,
    mime_type TEXT,
    bytes INTEGER,
    uploaded_by TEXT,
    created_at TEXT,
    updated_at TEXT,
    deleted INTEGER NOT NULL,
    is_uploaded INTEGER NOT NULL DEFAULT 0,
    has_file INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX documents_by_project ON documents (project_id)',

  `CREATE TABLE deletion_requests (
    id TEXT PRIMARY KEY NOT NULL,
    requested_at TEXT NOT NULL,
    project_ids TEXT NOT NULL,
    status TEXT NOT NULL
  )`,

  `CREATE TABLE pin_drafts (
    pin_id TEXT PRIMARY KEY NOT NULL,
    project_id TEXT NOT NULL REFERENCES projects (id),
    content TEXT NOT NULL
  )`,
  `CREATE TABLE draft_photos (
    id TEXT PRIMARY KEY NOT NULL,
    pin_id TEXT NOT NULL REFERENCES pin_drafts (pin_id),
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    taken_at TEXT NOT NULL
  )`,

  // AUTOINCREMENT never reuses an id, so a response cannot acknowledge a later edit.
  `CREATE TABLE sync_ops (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    project_id TEXT,
    pin_id TEXT,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    created_at TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    isolated_failure_count INTEGER NOT NULL DEFAULT 0,
    failed_at_ms INTEGER,
    retry_delay_ms INTEGER,
    is_rejected INTEGER NOT NULL DEFAULT 0,
    error_code TEXT,
    last_error TEXT
  )`,
  'CREATE INDEX sync_ops_by_entity_id ON sync_ops (entity_id)',
  'CREATE INDEX sync_ops_by_project ON sync_ops (project_id, entity)',
  'CREATE INDEX sync_ops_by_pin ON sync_ops (pin_id) WHERE pin_id IS NOT NULL',

  `CREATE TABLE sync_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_synced_at TEXT NOT NULL
  )`,

  'CREATE TABLE pending_file_deletions (path TEXT PRIMARY KEY NOT NULL)',
];
