import { promisify } from 'node:util';
import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { MAX_JSON_BYTES } from '@ovoo/core';
import { json, type Request } from 'express';
import type { Observable } from 'rxjs';

const MAX_ANONYMOUS_JSON_BYTES = 64 * 1024;

const parseUserBody = promisify(json({ limit: MAX_JSON_BYTES }));
const parseAnonymousBody = promisify(json({ limit: MAX_ANONYMOUS_JSON_BYTES }));

/**
 * Parses a JSON body after the guards, which middleware cannot do. Parsing 8 MiB, which fits in 8 kB
 * of gzip, can block the event loop for a second, so that limit requires a valid token.
 */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(
    context: ExecutionContext,
    next: CallHandler<unknown>,
  ): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    await ('user' in request ? parseUserBody : parseAnonymousBody)(request, http.getResponse());
    return next.handle();
  }
}
