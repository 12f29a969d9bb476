import { HttpException } from '@nestjs/common';
import { ApiError, type ErrorCode, type ErrorResponse } from '@ovoo/core';
import type { Response } from 'express';
import { ServiceUnavailableError } from './service-unavailable.error';

const ERROR_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'token_invalid',
  403: 'role_forbidden',
  404: 'record_not_found',
  413: 'payload_too_large',
  415: 'media_type_unsupported',
  429: 'rate_limited',
  503: 'service_unavailable',
};

const STORAGE_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EROFS', 'EIO', 'EACCES', 'ENOENT', 'ENOTDIR'];

/** Express middleware reports a client error with `status`, and body-parser adds `limit`. */
interface MiddlewareError extends NodeJS.ErrnoException {
  status?: number;
  limit?: number;
}

function createErrorResponse(exception: unknown): ErrorResponse {
  if (exception instanceof ApiError) return exception.toResponse();

  const { status = 500, message, code = '', limit } = (exception ?? {}) as MiddlewareError;
  const statusCode = exception instanceof HttpException ? exception.getStatus() : status;
  if (statusCode < 500 || statusCode === 503) {
    return {
      statusCode,
      code: ERROR_CODES_BY_STATUS[statusCode] ?? 'validation_failed',
      message: limit === undefined ? message : `body: Must be at most ${limit} bytes`,
    };
  }
  return STORAGE_ERROR_CODES.includes(code)
    ? new ServiceUnavailableError('media directory', exception).toResponse()
    : new ApiError('internal_error', 'Internal server error').toResponse();
}

/** Classifies `exception` and attaches it to the request's log entry. Sends nothing. */
export function reportException(exception: unknown, response: Response): ErrorResponse {
  const errorResponse = createErrorResponse(exception);
  response.locals.errorCode = errorResponse.code;
  if (errorResponse.statusCode >= 500) response.err = exception as Error;
  return errorResponse;
}
