import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { reportException } from '../common/report-exception';
import { PageError } from './page.error';
import type { ErrorMessageKey } from './translations/errors';

const MESSAGE_KEYS_BY_STATUS: Partial<Record<number, ErrorMessageKey>> = {
  403: 'forbidden',
  404: 'notFound',
  413: 'requestTooLarge',
  500: 'internal',
  503: 'unavailable',
};

export function renderErrorPage(exception: unknown, response: Response): void {
  const { statusCode } = reportException(exception, response);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const error =
    exception instanceof PageError
      ? exception
      : new PageError(statusCode, MESSAGE_KEYS_BY_STATUS[statusCode] ?? 'invalidRequest');
  // A language link repeats the request as a GET, which a form's action may not accept.
  if (response.req.method !== 'GET') delete response.locals.languageLinks;
  error.setResponseHead(response).type('html').render('error', { error });
}

@Catch()
export class PageExceptionFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    renderErrorPage(exception, host.switchToHttp().getResponse());
  }
}
