import {
  calculatePointChecksum,
  resolveProjectConflict,
  type ListedProject,
  type ProjectVersion,
  type Tombstone,
} from '@ovoo/core';
import { groupBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { listDocuments, writeMediaTombstone } from './mediaRecords';
import { listPins, storePins } from './pinRecords';
import { deletePoints } from './pointRecords';
import { assertAccess, type Tables } from './tables';

export function listProjects(tables: Tables, ownerId: string): ListedProject[] {
  const pointsByProjectId = groupBy([...tables.points.values()], point => point.projectId);
  return [...tables.projects.values()]
    .filter(row => row.ownerId === ownerId)
    .map(({ version, contentRevision }) => {
      const pointIds = pointsByProjectId[version.id]?.map(point => point.id) ?? [];
      const pointChecksum = calculatePointChecksum(pointIds);
      return { ...version, contentRevision, pointCount: pointIds.length, pointChecksum };
    });
}

function deleteChildren(tables: Tables, ownerId: string, tombstone: Tombstone): void {
  const { id: projectId, updatedAt } = tombstone;
  deletePoints(tables, projectId);
  const livePins = listPins(tables, projectId).filter(pin => !pin.deleted);
  storePins(
    tables,
    ownerId,
    livePins.map(({ id }) => ({ ...tombstone, id, projectId })),
  );
  for (const { id } of listDocuments(tables, projectId)) {
    writeMediaTombstone(tables, ownerId, { id }, updatedAt);
  }
}

function storeProject(tables: Tables, ownerId: string, project: ProjectVersion): ProjectVersion {
  const row = tables.projects.get(project.id);
  const version = resolveProjectConflict(row?.version ?? project, project);
  tables.projects.set(project.id, { ownerId, contentRevision: randomUUID(), ...row, version });
  if (version.deleted) deleteChildren(tables, ownerId, version);
  return version;
}

/** Returns one stored version per distinct id, in request order. */
export function storeProjects(
  tables: Tables,
  ownerId: string,
  projects: ProjectVersion[],
): ProjectVersion[] {
  assertAccess(
    ownerId,
    projects.map(({ id }) => ({ id, rows: [tables.projects.get(id)] })),
  );
  const versionsById = new Map(
    projects.map(project => [project.id, storeProject(tables, ownerId, project)]),
  );
  return [...versionsById.values()];
}
