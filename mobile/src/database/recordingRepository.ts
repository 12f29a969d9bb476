import type { SqlExecutor } from './Database';

/** The project that this device records. Another device can also set the status `recording`. */
export interface ActiveRecording {
  projectId: string;
  /** Device time of the start or of the last committed point. */
  lastActiveTimeMs: number;
}

export async function findActiveRecording(sql: SqlExecutor): Promise<ActiveRecording | undefined> {
  const [recording] = await sql.execute<ActiveRecording>(
    'SELECT project_id AS projectId, last_active_time_ms AS lastActiveTimeMs FROM active_recording',
  );
  return recording;
}

export async function upsertActiveRecording(
  sql: SqlExecutor,
  { projectId, lastActiveTimeMs }: ActiveRecording,
): Promise<void> {
  await sql.execute(
    `INSERT OR REPLACE INTO active_recording (singleton, project_id, last_active_time_ms)
     VALUES (1, ?, ?)`,
    [projectId, lastActiveTimeMs],
  );
}

export async function updateLastActiveTime(
  sql: SqlExecutor,
  { projectId, lastActiveTimeMs }: ActiveRecording,
): Promise<void> {
  await sql.execute('UPDATE active_recording SET last_active_time_ms = ? WHERE project_id = ?', [
    lastActiveTimeMs,
    projectId,
  ]);
}

export async function deleteActiveRecording(sql: SqlExecutor, projectId: string): Promise<void> {
  await sql.execute('DELETE FROM active_recording WHERE project_id = ?', [projectId]);
}
