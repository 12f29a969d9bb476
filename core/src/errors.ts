import { z } from 'zod';

export const ERROR_STATUS_CODES = {
  validation_failed: 400,
  token_invalid: 401,
  account_not_approved: 403,
  record_forbidden: 403,
  role_forbidden: 403,
  record_not_found: 404,
  payload_too_large: 413,
  media_type_unsupported: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  statusCode: z.int(),
  // A string, not an enum: an installed app must parse codes that a later backend adds.
  code: z.string(),
  message: z.string(),
  recordIds: z.array(z.string()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An error that the API reports to its client as an `ErrorResponse`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly recordIds: string[] | undefined;

  constructor(code: ErrorCode, message: string, recordIds?: string[]) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.recordIds = recordIds;
  }

  toResponse(): ErrorResponse {
    const { code, message, recordIds } = this;
    return { statusCode: ERROR_STATUS_CODES[code], code, message, recordIds };
  }
}

const MAX_REPORTED_ISSUE_COUNT = 5;

function getRecordId(body: unknown, [batchKey, index]: PropertyKey[]): unknown {
  if (batchKey === undefined || typeof index !== 'number') return undefined;
  return (body as Record<PropertyKey, ({ id?: unknown } | null)[]>)[batchKey]?.[index]?.id;
}

/** `recordIds` is set only when every issue belongs to a batch record that has an id. */
export function createValidationError(error: z.ZodError, body: unknown): ApiError {
  const message = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
  const recordIds = error.issues.map(issue => getRecordId(body, issue.path));
  return new ApiError(
    'validation_failed',
    message,
    recordIds.every(id => typeof id === 'string') ? [...new Set(recordIds)] : undefined,
  );
}
