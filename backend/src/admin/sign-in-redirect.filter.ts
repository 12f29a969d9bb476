import {
  Catch,
  UnauthorizedException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { createQueryUrl } from '../pages/page-locals.middleware';

@Catch(UnauthorizedException)
export class SignInRedirectFilter implements ExceptionFilter {
  catch(_exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { method, originalUrl } = response.req;
    const query = method === 'GET' ? createQueryUrl({ returnPath: originalUrl }) : '';
    response.redirect(303, `/admin/sign-in${query}`);
  }
}
