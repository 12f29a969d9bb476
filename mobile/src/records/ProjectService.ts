import {
  getNextUpdatedAt,
  type Project,
  type ProjectFields,
  projectFieldsSchema,
  removeUnstorableCharacters,
} from '@ovoo/core';
import { v4 as generateUuid } from 'uuid';
import type { Database } from '../database/Database';
import {
  listProjectItems,
  listProjectNames,
  type ProjectListItem,
  type ProjectQuery,
} from '../database/projectRepository';
import type { Clock } from '../device';
import { requireProject } from './projectWrites';
import { PROJECT_ENTITY, writeLocalVersion } from './syncedEntities';

function parseProjectFields(fields: ProjectFields): ProjectFields {
  return projectFieldsSchema.parse({
    ...fields,
    name: removeUnstorableCharacters(fields.name).trim(),
    note: removeUnstorableCharacters(fields.note ?? '').trim() || null,
  });
}

export class ProjectService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  listProjects(query: ProjectQuery): Promise<ProjectListItem[]> {
    return listProjectItems(this.database, query);
  }

  listProjectNames(): Promise<Pick<Project, 'id' | 'name' | 'status'>[]> {
    return listProjectNames(this.database);
  }

  /** Resolves to null for an unknown or deleted project. */
  async findProject(projectId: string): Promise<ProjectListItem | null> {
    const [project] = await listProjectItems(this.database, { projectId, limit: 1 });
    return project ?? null;
  }

  createProject(fields: ProjectFields): Promise<Project> {
    return this.database.runTransaction(async transaction => {
      const nowMs = this.clock.getTimeMs();
      const now = new Date(nowMs).toISOString();
      const project: Project = {
        ...parseProjectFields(fields),
        id: generateUuid(),
        status: 'draft',
        recordingStartedAt: null,
        endedAt: null,
        createdAt: now,
        updatedAt: now,
        deleted: false,
      };
      await writeLocalVersion(transaction, PROJECT_ENTITY, project, nowMs);
      return project;
    });
  }

  /** An `ended` project keeps its dates. */
  updateProject(projectId: string, fields: ProjectFields): Promise<Project> {
    return this.database.runTransaction(async transaction => {
      const storedProject = await requireProject(transaction, projectId);
      const { startDate, endDate } = storedProject.status === 'ended' ? storedProject : fields;
      const nowMs = this.clock.getTimeMs();
      const project: Project = {
        ...storedProject,
        ...parseProjectFields({ ...fields, startDate, endDate }),
        updatedAt: getNextUpdatedAt(storedProject.updatedAt, nowMs),
      };
      await writeLocalVersion(transaction, PROJECT_ENTITY, project, nowMs);
      return project;
    });
  }

  /** Also deletes the project's points, pins, photos and documents. */
  deleteProject(projectId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const project = await requireProject(transaction, projectId);
      const nowMs = this.clock.getTimeMs();
      const updatedAt = getNextUpdatedAt(project.updatedAt, nowMs);
      await writeLocalVersion(
        transaction,
        PROJECT_ENTITY,
        { id: projectId, deleted: true, updatedAt },
        nowMs,
      );
    });
  }
}
