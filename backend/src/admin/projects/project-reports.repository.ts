// The office sees names, dates, status and totals. No statement here selects a coordinate, a memo,
// a note or a photo.
import { Injectable } from '@nestjs/common';
import type { Project } from '@ovoo/core';
import { DatabaseService } from '../../database/database.service';
import { createSearchPattern } from '../create-search-pattern';
import { queryPage, type Page } from '../paging';
import type { ProjectFilterDto } from './projects.dto';

export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'startDate' | 'endDate' | 'status'
> {
  ownerId: string;
  ownerName: string;
  ownerEmail: string;
  isOwnerDisabled: boolean;
  lastSyncAt: string | null;
  pointCount: number;
  pinCount: number;
  photoCount: number;
  documentCount: number;
  downloadedDocumentCount: number;
}

export interface DocumentSummary {
  id: string;
  title: string;
  bytes: number;
  createdAt: string;
  firstDownloadedAt: string | null;
  isAttachedByOwner: boolean;
}

const IS_ATTACHED_BY_OWNER = 'uploaded_by = media.owner_id::text';
const COUNT_MEDIA = 'SELECT count(*) FROM media WHERE project_id = projects.id AND NOT deleted';

const SELECT_PROJECTS = `
  SELECT projects.id, name, start_date AS "startDate", end_date AS "endDate", status,
    owner_id AS "ownerId", display_name AS "ownerName", email AS "ownerEmail",
    disabled AS "isOwnerDisabled", last_sync_at AS "lastSyncAt",
    (SELECT COALESCE(sum(point_count), 0) FROM route_days WHERE project_id = projects.id) AS "pointCount",
    (SELECT count(*) FROM pins WHERE project_id = projects.id AND NOT deleted) AS "pinCount",
    (${COUNT_MEDIA} AND kind = 'photo') AS "photoCount",
    (${COUNT_MEDIA} AND kind = 'document') AS "documentCount",
    (${COUNT_MEDIA} AND kind = 'document'
      AND (first_downloaded_at IS NOT NULL OR ${IS_ATTACHED_BY_OWNER})) AS "downloadedDocumentCount"
  FROM projects JOIN users ON users.id = owner_id
  WHERE NOT deleted`;

const ORDER = 'ORDER BY start_date DESC, projects.created_at DESC, projects.id';

// A project matches the date filter when its tour overlaps the range.
const SELECT_FILTERED_PROJECTS = `${SELECT_PROJECTS}
  AND (name ~ $1 OR display_name ~ $1 OR email ~ $1)
  AND ($2::uuid IS NULL OR owner_id = $2) AND ($3::text IS NULL OR status = $3)
  AND ($4::date IS NULL OR end_date >= $4) AND ($5::date IS NULL OR start_date <= $5)
  ${ORDER}`;

function getFilterValues({
  search,
  ownerId,
  status,
  fromDate,
  toDate,
}: ProjectFilterDto): unknown[] {
  return [createSearchPattern(search), ownerId, status, fromDate, toDate];
}

@Injectable()
export class ProjectReportsRepository {
  constructor(private readonly database: DatabaseService) {}

  listProjectPage(filter: ProjectFilterDto): Promise<Page<ProjectSummary>> {
    return queryPage(this.database, SELECT_FILTERED_PROJECTS, getFilterValues(filter), filter.page);
  }

  listProjects(filter: ProjectFilterDto): Promise<ProjectSummary[]> {
    return this.database.queryRows(SELECT_FILTERED_PROJECTS, getFilterValues(filter));
  }

  listOwnedProjects(ownerId: string): Promise<ProjectSummary[]> {
    return this.database.queryRows(`${SELECT_PROJECTS} AND owner_id = $1 ${ORDER}`, [ownerId]);
  }

  listOpenProjects(ownerId: string): Promise<ProjectSummary[]> {
    return this.database.queryRows(
      `${SELECT_PROJECTS} AND owner_id = $1 AND status <> 'ended' ${ORDER}`,
      [ownerId],
    );
  }

  findProject(id: string): Promise<ProjectSummary | null> {
    return this.database.queryRow(`${SELECT_PROJECTS} AND projects.id = $1`, [id]);
  }

  listDocuments(projectId: string): Promise<DocumentSummary[]> {
    return this.database.queryRows(
      `SELECT id, title, bytes, created_at AS "createdAt", first_downloaded_at AS "firstDownloadedAt",
              ${IS_ATTACHED_BY_OWNER} AS "isAttachedByOwner"
       FROM media WHERE project_id = $1 AND kind = 'document' AND NOT deleted
       ORDER BY created_at, id`,
      [projectId],
    );
  }
}
