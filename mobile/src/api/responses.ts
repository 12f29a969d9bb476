import { ERROR_STATUS_CODES, errorResponseSchema, type ErrorCode } from '@ovoo/core';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { HttpError, NetworkError } from './errors';

const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** A reverse proxy enforces its body limit before the request reaches the API. */
const PROXY_ERROR_CODES: readonly ErrorCode[] = ['payload_too_large', 'service_unavailable'];

export interface RawResponse {
  status: number;
  body: string;
  retryAfterMs?: number;
}

/** Returns undefined when `text` is not JSON or fails `schema`. */
export function parseJson<Body>(text: string, schema: z.ZodType<Body>): Body | undefined {
  const [, json] = attempt((): unknown => JSON.parse(text));
  return schema.safeParse(json).data;
}

/**
 * A status without the API's error body is trusted only if it is a server error or belongs to one
 * of `inferableCodes`. Any other may come from a captive portal and must not reject a record.
 */
export function createResponseError(
  response: RawResponse,
  inferableCodes = PROXY_ERROR_CODES,
): HttpError | NetworkError {
  const { status, retryAfterMs } = response;
  const errorBody = parseJson(response.body, errorResponseSchema);
  if (errorBody?.statusCode === status)
    return new HttpError({ ...errorBody, status, retryAfterMs });

  const message = `HTTP ${status} without an API error body`;
  const isServerError = status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED;
  const code =
    inferableCodes.find(candidate => ERROR_STATUS_CODES[candidate] === status) ??
    (isServerError ? 'internal_error' : undefined);
  return code ? new HttpError({ status, code, message, retryAfterMs }) : new NetworkError(message);
}

export function parseResponse<Body>(response: RawResponse, schema: z.ZodType<Body>): Body {
  if (response.status !== 200) throw createResponseError(response);
  const body = parseJson(response.body, schema);
  if (body === undefined)
    throw new NetworkError('HTTP 200 body does not match the response schema');
  return body;
}
