/** No response from the API: a timeout, a lost connection, an abort or a captive portal. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

export interface HttpErrorDetails {
  status: number;
  code: string;
  message: string;
  recordIds?: string[];
  retryAfterMs?: number;
}

/** An error response of the API. It holds no request data, so it cannot leak a token. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  /** The rejected records of a batch. Undefined when the error covers the whole request. */
  readonly recordIds: string[] | undefined;
  readonly retryAfterMs: number | undefined;

  constructor({ status, code, message, recordIds, retryAfterMs }: HttpErrorDetails) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.recordIds = recordIds;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof HttpError && error.code === code;
}

/** Keeps only the message, because an axios error references the request's headers and body. */
export function throwNetworkError(transportError: unknown): never {
  throw new NetworkError(
    transportError instanceof Error ? transportError.message : String(transportError),
  );
}
