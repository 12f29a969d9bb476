import {
  Body,
  Get,
  Param,
  Post,
  Render,
  Res,
  UploadedFile,
  UseFilters,
  UseInterceptors,
} from '@nestjs/common';
import { deriveDocumentTitle } from '@ovoo/core';
import type { Response } from 'express';
import type { Upload } from '../../media/media-storage.service';
import { UploadInterceptor } from '../../media/upload.interceptor';
import { FieldError, parseForm } from '../../pages/forms';
import { requireFound } from '../../pages/page.error';
import {
  ADMINISTRATOR_ROLES,
  type Administrator,
} from '../administrators/administrators.repository';
import { ConsoleController, CurrentAdministrator } from '../console.decorators';
import { IdParametersDto } from '../query.schemas';
import { redirectAfterAction } from '../redirect-after-action';
import { DocumentFormFilter } from './document-form.filter';
import { isPasswordProtected } from './is-password-protected';
import { ProjectActionsService } from './project-actions.service';
import { ProjectReportsService } from './project-reports.service';
import { documentFormSchema, DocumentParametersDto } from './projects.dto';

@ConsoleController('admin/projects/:id', ADMINISTRATOR_ROLES)
export class DocumentAssignmentsController {
  constructor(
    private readonly reports: ProjectReportsService,
    private readonly actions: ProjectActionsService,
  ) {}

  /** The form posts to the project page's own URL, where a rejected upload is shown. */
  @Post()
  @UseInterceptors(UploadInterceptor)
  @UseFilters(DocumentFormFilter)
  async assignDocument(
    @CurrentAdministrator() administrator: Administrator,
    @Param() { id }: IdParametersDto,
    @Body('title') enteredTitle: unknown,
    @UploadedFile() file: Upload | undefined,
    @Res() response: Response,
  ): Promise<void> {
    if (!file) throw new FieldError({ file: 'fileMissing' });
    if (file.size === 0) throw new FieldError({ file: 'fileEmpty' });
    // The app has no password prompt, and the owner may first open the document without a signal.
    if (await isPasswordProtected(file.path))
      throw new FieldError({ file: 'filePasswordProtected' });
    const { title } = parseForm(documentFormSchema, {
      title:
        (typeof enteredTitle === 'string' && enteredTitle.trim()) ||
        deriveDocumentTitle(file.originalname),
    });
    await this.actions.assignDocument(administrator.id, id, title, file);
    await redirectAfterAction(response, `/admin/projects/${id}`, 'documentAssigned');
  }

  @Get('documents/:documentId/remove')
  @Render('console/remove-document')
  async confirmRemoval(@Param() { id, documentId }: DocumentParametersDto): Promise<object> {
    const { project, documents } = await this.reports.getDetail(id);
    return {
      project,
      document: requireFound(documents.find(document => document.id === documentId)),
    };
  }

  @Post('documents/:documentId/remove')
  async removeDocument(
    @CurrentAdministrator() administrator: Administrator,
    @Param() { id, documentId }: DocumentParametersDto,
    @Res() response: Response,
  ): Promise<void> {
    await this.actions.removeDocument(administrator.id, id, documentId);
    await redirectAfterAction(response, `/admin/projects/${id}`, 'documentRemoved');
  }
}
