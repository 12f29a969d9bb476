import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { reportException } from './report-exception';

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const errorResponse = reportException(exception, response);
    if (response.headersSent) {
      // Closing the connection prevents the client from taking a partial body for a whole one.
      response.destroy();
      return;
    }
    response.status(errorResponse.statusCode).type('json').json(errorResponse);
  }
}
