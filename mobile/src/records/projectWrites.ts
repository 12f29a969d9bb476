import { changeProjectStatus, type Project, type ProjectStatus } from '@ovoo/core';
import type { SqlExecutor, Transaction } from '../database/Database';
import { findProject } from '../database/projectRepository';
import { RecordError } from './RecordError';
import { PROJECT_ENTITY, writeLocalVersion } from './syncedEntities';

/** Rejects with `record_deleted` if the project is unknown or deleted. */
export async function requireProject(sql: SqlExecutor, projectId: string): Promise<Project> {
  const project = await findProject(sql, projectId);
  if (!project)
    throw new RecordError('record_deleted', `Project ${projectId} is unknown or deleted`);
  return project;
}

/** Stores the status and its SyncOp. Rejects if the transition is not allowed. */
export async function writeProjectStatus(
  transaction: Transaction,
  projectId: string,
  status: ProjectStatus,
  nowMs: number,
): Promise<Project> {
  const project = changeProjectStatus(await requireProject(transaction, projectId), status, nowMs);
  await writeLocalVersion(transaction, PROJECT_ENTITY, project, nowMs);
  return project;
}
