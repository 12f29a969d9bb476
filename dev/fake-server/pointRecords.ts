import { POINT_PAGE_SIZE, type PointPage, type TrackPoint } from '@ovoo/core';
import { sortBy } from 'es-toolkit';
import { assertAccess, type Tables } from './tables';

export function listPoints(tables: Tables, projectId: string): TrackPoint[] {
  const points = [...tables.points.values()].filter(point => point.projectId === projectId);
  return sortBy(points, ['id']);
}

export function getPointPage(tables: Tables, projectId: string, cursor = ''): PointPage {
  const remainingPoints = listPoints(tables, projectId).filter(point => point.id > cursor);
  const points = remainingPoints.slice(0, POINT_PAGE_SIZE);
  const isLastPage = points.length === remainingPoints.length;
  return { points, nextCursor: isLastPage ? null : (points.at(-1)?.id ?? null) };
}

/** Returns the number of new rows. */
export function storePoints(tables: Tables, ownerId: string, points: TrackPoint[]): number {
  assertAccess(
    ownerId,
    points.map(({ id, projectId }) => {
      const project = tables.projects.get(projectId);
      return { id, rows: [project], isMissing: !project };
    }),
  );
  const initialCount = tables.points.size;
  for (const point of points) {
    const key = `${ownerId}/${point.id}`;
    const isProjectDeleted = tables.projects.get(point.projectId)?.version.deleted;
    if (!isProjectDeleted && !tables.points.has(key)) tables.points.set(key, point);
  }
  return tables.points.size - initialCount;
}

export function deletePoints(tables: Tables, projectId: string): void {
  for (const [key, point] of tables.points) {
    if (point.projectId === projectId) tables.points.delete(key);
  }
}
