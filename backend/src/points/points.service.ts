import { Injectable } from '@nestjs/common';
import type { TrackPoint } from '@ovoo/core';
import { sortBy } from 'es-toolkit';
import { assertOwnership } from '../common/record-access';
import { DatabaseService } from '../database/database.service';
import { ProjectAccessService } from '../projects/project-access.service';
import { ProjectsRepository } from '../projects/projects.repository';
import { PointsRepository } from './points.repository';

@Injectable()
export class PointsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly access: ProjectAccessService,
    private readonly projects: ProjectsRepository,
    private readonly points: PointsRepository,
  ) {}

  /** Returns the number of new points. */
  async syncPoints(ownerId: string, points: TrackPoint[]): Promise<number> {
    const insertedCount = await this.points.insertPoints(
      this.database,
      ownerId,
      sortBy(points, ['id']),
    );
    if (insertedCount !== null) return insertedCount;

    const projects = await this.projects.findProjects(
      this.database,
      points.map(point => point.projectId),
    );
    assertOwnership(
      ownerId,
      'projectId',
      points.map(({ id, projectId }) => ({ id, ownerId: projects.get(projectId)?.ownerId })),
    );
    // The missing project was created between the two statements.
    return this.syncPoints(ownerId, points);
  }

  async getPageJson(userId: string, projectId: string, cursor: string | null): Promise<string> {
    await this.access.getOwnedProject(this.database, userId, projectId);
    return this.points.getPageJson(this.database, projectId, cursor);
  }
}
