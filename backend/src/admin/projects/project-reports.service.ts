import { Injectable } from '@nestjs/common';
import { CATEGORIES, type Category, type RouteLength } from '@ovoo/core';
import { groupBy, sumBy, union } from 'es-toolkit';
import { requireFound } from '../../pages/page.error';
import type { CategoryCount } from '../../pins/pins.repository';
import { PinsService } from '../../pins/pins.service';
import type { DayLength } from '../../points/route-days.repository';
import { RouteLengthsService } from '../../points/route-lengths.service';
import type { Page } from '../paging';
import {
  ProjectReportsRepository,
  type DocumentSummary,
  type ProjectSummary,
} from './project-reports.repository';
import type { ProjectFilterDto } from './projects.dto';

export interface ProjectReport extends ProjectSummary, RouteLength {
  maxDayLengthM: number;
  /** The local dates that have points or pins. */
  days: (RouteLength & { localDate: string; pinCount: number })[];
  categories: (Category & { pinCount: number })[];
}

export interface ProjectDetail {
  project: ProjectReport;
  documents: DocumentSummary[];
}

/** Sums the unrounded days, as the app does. */
function sumLengths(days: RouteLength[]): RouteLength {
  return {
    lengthM: sumBy(days, day => day.lengthM),
    gapLengthM: sumBy(days, day => day.gapLengthM),
  };
}

function createReport(
  project: ProjectSummary,
  dayLengths: DayLength[] = [],
  pinCounts: CategoryCount[] = [],
): ProjectReport {
  const countPins = (isIncluded: (count: CategoryCount) => boolean): number =>
    sumBy(pinCounts.filter(isIncluded), count => count.pinCount);
  const localDates = union(
    dayLengths.map(day => day.localDate),
    pinCounts.map(count => count.localDate),
  );
  return {
    ...project,
    ...sumLengths(dayLengths),
    maxDayLengthM: Math.max(0, ...dayLengths.map(day => day.lengthM)),
    days: localDates.toSorted().map(localDate => ({
      localDate,
      ...sumLengths(dayLengths.filter(day => day.localDate === localDate)),
      pinCount: countPins(count => count.localDate === localDate),
    })),
    categories: Object.values(CATEGORIES).map(category => ({
      ...category,
      pinCount: countPins(count => count.categoryId === category.id),
    })),
  };
}

/** The list, the project page and the CSV file take their totals from this one service. */
@Injectable()
export class ProjectReportsService {
  constructor(
    private readonly projects: ProjectReportsRepository,
    private readonly routeLengths: RouteLengthsService,
    private readonly pins: PinsService,
  ) {}

  async listReportPage(filter: ProjectFilterDto): Promise<Page<ProjectReport>> {
    const page = await this.projects.listProjectPage(filter);
    return { ...page, rows: await this.createReports(page.rows) };
  }

  async listReports(filter: ProjectFilterDto): Promise<ProjectReport[]> {
    return this.createReports(await this.projects.listProjects(filter));
  }

  async getDetail(projectId: string): Promise<ProjectDetail> {
    const [project] = await this.createReports([
      requireFound(await this.projects.findProject(projectId)),
    ]);
    return {
      project: requireFound(project),
      documents: await this.projects.listDocuments(projectId),
    };
  }

  private async createReports(projects: ProjectSummary[]): Promise<ProjectReport[]> {
    const ids = projects.map(({ id }) => id);
    const dayLengths = groupBy(await this.routeLengths.listDayLengths(ids), day => day.projectId);
    const pinCounts = groupBy(await this.pins.countByCategory(ids), count => count.projectId);
    return projects.map(project =>
      createReport(project, dayLengths[project.id], pinCounts[project.id]),
    );
  }
}
