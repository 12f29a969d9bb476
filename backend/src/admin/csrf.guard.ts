import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { csrfSync } from 'csrf-sync';
import type { Request, Response } from 'express';
import { PageError } from '../pages/page.error';
import { ThrottleService } from '../security/throttle.service';

const SAFE_METHODS = ['GET', 'HEAD'];

const { generateToken, isRequestValid } = csrfSync({
  size: 32,
  // A multipart form has its token in the query, so that it is checked before the file is received.
  getTokenFromRequest: request => {
    const fields: unknown = request.is('multipart') ? request.query : request.body;
    return (fields as { csrfToken?: string } | undefined)?.csrfToken;
  },
});

@Injectable()
export class CsrfGuard implements CanActivate {
  constructor(private readonly throttle: ThrottleService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    if (!SAFE_METHODS.includes(request.method) && !isRequestValid(request)) {
      throw new PageError(403, 'invalidCsrfToken');
    }
    // A new token stores a session row, which an anonymous client must not do without bound.
    if (!request.session.csrfToken && !request.session.administratorId) {
      await this.throttle.limitAnonymousSession(request.ip ?? '');
    }
    http.getResponse<Response>().locals.csrfToken = generateToken(request);
    return true;
  }
}
