import { HttpException } from '@nestjs/common';
import type { Response } from 'express';
import type { ErrorMessageKey } from './translations/errors';

/** An error that a page shows in the reader's language. */
export class PageError extends HttpException {
  constructor(
    statusCode: number,
    readonly messageKey: ErrorMessageKey,
    readonly retryAfterMinutes?: number,
  ) {
    super(messageKey, statusCode);
  }

  setResponseHead(response: Response): Response {
    if (this.retryAfterMinutes) response.set('Retry-After', String(this.retryAfterMinutes * 60));
    return response.status(this.getStatus());
  }
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new PageError(404, 'notFound');
  return value;
}
