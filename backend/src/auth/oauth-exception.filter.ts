import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { OAuthError } from '@node-oauth/oauth2-server';
import type { Response } from 'express';
import { reportException } from '../common/report-exception';

const ERROR_NAMES_BY_STATUS: Partial<Record<number, string>> = {
  500: 'server_error',
  503: 'temporarily_unavailable',
};

/** The app signs out on `invalid_grant`, so a server failure must never be reported as one. */
@Catch()
export class OAuthExceptionFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { statusCode, message } = reportException(exception, response);
    const error =
      exception instanceof OAuthError
        ? exception.name
        : (ERROR_NAMES_BY_STATUS[statusCode] ?? 'invalid_request');
    response.locals.errorCode = error;
    response.status(statusCode).json({ error, error_description: message });
  }
}
