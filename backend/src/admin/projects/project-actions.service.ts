import { Injectable } from '@nestjs/common';
import type { Locale } from '@ovoo/core';
import { Configuration } from '../../config/configuration';
import { DatabaseService } from '../../database/database.service';
import { DocumentsService } from '../../documents/documents.service';
import { FileCleanupService } from '../../media/file-cleanup.service';
import type { Upload } from '../../media/media-storage.service';
import { FieldError } from '../../pages/forms';
import { ProjectsService } from '../../projects/projects.service';
import { AccountsRepository } from '../accounts/accounts.repository';
import { AuditRepository } from '../audit/audit.repository';
import { createProjectCsv } from './create-project-csv';
import { ProjectReportsService } from './project-reports.service';
import type { DraftForm, ProjectFilterDto } from './projects.dto';

@Injectable()
export class ProjectActionsService {
  constructor(
    private readonly configuration: Configuration,
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly projects: ProjectsService,
    private readonly reports: ProjectReportsService,
    private readonly documents: DocumentsService,
    private readonly fileCleanup: FileCleanupService,
    private readonly audit: AuditRepository,
  ) {}

  /** Returns the new project's id. */
  createDraft(administratorId: string, { ownerId, ...fields }: DraftForm): Promise<string> {
    return this.database.runTransaction(async transaction => {
      const owner = await this.accounts.lockAccount(transaction, ownerId);
      if (owner?.status !== 'active') throw new FieldError({ ownerId: 'ownerId' });
      const name = fields.name.normalize('NFC').trim();
      const { id } = await this.projects.createDraft(transaction, ownerId, { ...fields, name });
      await this.audit.insertEntry(transaction, {
        administratorId,
        action: 'draft_created',
        projectId: id,
      });
      return id;
    });
  }

  assignDocument(
    administratorId: string,
    projectId: string,
    title: string,
    file: Upload,
  ): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const assignment = { projectId, title, uploadedBy: administratorId };
      const { id } = await this.documents.assignDocument(transaction, assignment, file);
      await this.audit.insertEntry(transaction, {
        administratorId,
        action: 'document_assigned',
        projectId,
        documentId: id,
      });
    });
  }

  async removeDocument(
    administratorId: string,
    projectId: string,
    documentId: string,
  ): Promise<void> {
    await this.database.runTransaction(async transaction => {
      await this.documents.removeDocument(transaction, projectId, documentId);
      await this.audit.insertEntry(transaction, {
        administratorId,
        action: 'document_removed',
        projectId,
        documentId,
      });
    });
    await this.fileCleanup.deletePendingFiles();
  }

  /** Exports every page of the filtered list. */
  async exportProjects(
    administratorId: string,
    filter: ProjectFilterDto,
    locale: Locale,
  ): Promise<string> {
    const projects = await this.reports.listReports(filter);
    await this.audit.insertEntry(this.database, { administratorId, action: 'projects_exported' });
    return createProjectCsv(projects, locale, this.configuration.consoleTimeZone);
  }
}
