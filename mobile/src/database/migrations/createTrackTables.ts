import type { Migration } from '../openDatabase';

const TOTAL_COLUMNS = `
  point_count INTEGER NOT NULL,
  point_checksum INTEGER NOT NULL,
  length_m REAL NOT NULL,
  gap_length_m REAL NOT NULL,
  moving_time_ms INTEGER NOT NULL,
  start_time_ms INTEGER NOT NULL,
  end_time_ms INTEGER NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL,
  first_point_id TEXT NOT NULL,
  last_point_id TEXT NOT NULL`;

export const CREATE_TRACK_TABLES: Migration = [
  `CREATE TABLE track_points (
    project_id TEXT NOT NULL REFERENCES projects (id),
    id TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    altitude_m REAL,
    speed_mps REAL,
    recorded_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    PRIMARY KEY (project_id, id)
  ) WITHOUT ROWID`,
  // The line columns are last, so reading the totals does not load their overflow pages.
  `CREATE TABLE track_summaries (
    project_id TEXT NOT NULL REFERENCES projects (id),
    local_date TEXT NOT NULL,
    ${TOTAL_COLUMNS},
    detail_vertex_count INTEGER NOT NULL,
    overview_vertex_count INTEGER NOT NULL,
    overview_lines TEXT NOT NULL,
    detail_lines TEXT NOT NULL,
    PRIMARY KEY (project_id, local_date, first_point_id)
  )`,
  `CREATE TABLE track_days (
    project_id TEXT NOT NULL REFERENCES projects (id),
    local_date TEXT NOT NULL,
    ${TOTAL_COLUMNS},
    PRIMARY KEY (project_id, local_date)
  ) WITHOUT ROWID`,
  `CREATE TABLE active_recording (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    project_id TEXT NOT NULL REFERENCES projects (id),
    last_active_time_ms INTEGER NOT NULL
  )`,
];
