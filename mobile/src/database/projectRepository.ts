import type { Project, ProjectStatus, ProjectVersion } from '@ovoo/core';
import type { SqlExecutor } from './Database';
import { buildFilter, type PageRequest } from './filters';
import { buildSyncStateColumns, type RecordSyncState } from './recordSyncState';
import { VersionTable } from './versionTable';

export const projectTable = new VersionTable<ProjectVersion>(
  'projects',
  [],
  [
    'name',
    'note',
    'startDate',
    'endDate',
    'status',
    'recordingStartedAt',
    'endedAt',
    'createdAt',
    'updatedAt',
  ],
);

export interface ProjectListItem extends Omit<Project, 'deleted'>, RecordSyncState {
  pinCount: number;
  /** The server's point count at the last pull. The local route is incomplete while it has fewer. */
  remotePointCount: number;
}

export interface ProjectQuery extends PageRequest {
  projectId?: string;
  status?: ProjectStatus | null;
}

/** What the phone has pulled for a project that is not deleted. */
export interface ProjectPullState {
  projectId: string;
  isOpened: 0 | 1;
  contentRevision: string | null;
  remotePointCount: number;
  pointCursor: string | null;
}

/** Returns null for an unknown or deleted project. */
export async function findProject(sql: SqlExecutor, projectId: string): Promise<Project | null> {
  const version = await projectTable.findVersion(sql, projectId);
  return version && !version.deleted ? version : null;
}

export async function listProjectsByStatus(
  sql: SqlExecutor,
  status: ProjectStatus,
): Promise<Project[]> {
  return (await projectTable.listVersions(sql, 'status = ?', [status])) as Project[];
}

/** Newest first. The sync state covers the project and everything in it. */
export function listProjectItems(
  sql: SqlExecutor,
  query: ProjectQuery,
): Promise<ProjectListItem[]> {
  const { condition, parameters } = buildFilter({
    'id = ?': query.projectId,
    'status = ?': query.status,
  });
  return sql.execute(
    `SELECT ${projectTable.selectList}, remote_point_count AS remotePointCount,
       (SELECT count(*) FROM pins WHERE project_id = projects.id AND deleted = 0) AS pinCount,
       ${buildSyncStateColumns('sync_ops.project_id = projects.id')}
     FROM projects WHERE deleted = 0 AND ${condition}
     ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?`,
    [...parameters, query.limit, query.offset ?? 0],
  );
}

/** Newest first. */
export function listProjectNames(
  sql: SqlExecutor,
): Promise<Pick<Project, 'id' | 'name' | 'status'>[]> {
  return sql.execute(
    'SELECT id, name, status FROM projects WHERE deleted = 0 ORDER BY created_at DESC, id DESC',
  );
}

/** Newest first. */
export function listProjectPullStates(sql: SqlExecutor): Promise<ProjectPullState[]> {
  return sql.execute(
    `SELECT id AS projectId, is_opened AS isOpened, content_revision AS contentRevision,
       remote_point_count AS remotePointCount, point_cursor AS pointCursor
     FROM projects WHERE deleted = 0 ORDER BY created_at DESC`,
  );
}

export async function markProjectOpened(sql: SqlExecutor, projectId: string): Promise<void> {
  await sql.execute('UPDATE projects SET is_opened = 1 WHERE id = ? AND is_opened = 0', [
    projectId,
  ]);
}

export async function setContentRevision(
  sql: SqlExecutor,
  projectId: string,
  contentRevision: string | null,
): Promise<void> {
  await sql.execute('UPDATE projects SET content_revision = ? WHERE id = ?', [
    contentRevision,
    projectId,
  ]);
}

export async function setRemotePointCount(
  sql: SqlExecutor,
  projectId: string,
  pointCount: number,
): Promise<void> {
  await sql.execute('UPDATE projects SET remote_point_count = ? WHERE id = ?', [
    pointCount,
    projectId,
  ]);
}

export async function setPointCursor(
  sql: SqlExecutor,
  projectId: string,
  pointCursor: string | null,
): Promise<void> {
  await sql.execute('UPDATE projects SET point_cursor = ? WHERE id = ?', [pointCursor, projectId]);
}
