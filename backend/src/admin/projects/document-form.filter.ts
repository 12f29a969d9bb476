import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { ApiError, idSchema, type ErrorCode } from '@ovoo/core';
import type { Response } from 'express';
import { FieldError, handleFormError } from '../../pages/forms';
import { renderErrorPage } from '../../pages/page-exception.filter';
import { requireFound } from '../../pages/page.error';
import { ProjectReportsService } from './project-reports.service';

const FILE_ERRORS: Partial<Record<ErrorCode, FieldError>> = {
  payload_too_large: new FieldError({ file: 'fileTooLarge' }, 413),
  media_type_unsupported: new FieldError({ file: 'fileUnsupported' }, 415),
};

/** Shows a rejected upload in its form. A filter, because the size is checked before the handler. */
@Catch(FieldError, ApiError)
export class DocumentFormFilter implements ExceptionFilter {
  constructor(private readonly reports: ProjectReportsService) {}

  async catch(exception: FieldError | ApiError, host: ArgumentsHost): Promise<void> {
    const response = host.switchToHttp().getResponse<Response>();
    try {
      const fileError = exception instanceof ApiError ? FILE_ERRORS[exception.code] : undefined;
      const form = handleFormError(fileError ?? exception, response);
      const projectId = requireFound(idSchema.safeParse(response.req.params.id).data);
      response.render('console/project', { ...form, ...(await this.reports.getDetail(projectId)) });
    } catch (error) {
      renderErrorPage(error, response);
    }
  }
}
