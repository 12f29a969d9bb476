import { NetworkError } from './errors';
import type { RawResponse } from './responses';

/** Both functions reject with a 401 `HttpError` once their session has ended. */
export interface Credentials {
  getAccessToken: () => Promise<string>;
  /** Resolves to a replacement for `rejectedToken`. A transient failure is a `NetworkError`. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>;
}

function createAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Stops waiting on abort without cancelling `operation`, which other requests may share. */
function runUntilAborted<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new NetworkError('The request was aborted'));
    if (signal?.aborted) return handleAbort();
    signal?.addEventListener('abort', handleAbort);
    operation()
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

/** Token expiry is detected by a 401 alone, because the device clock can hold any value. */
export async function sendAuthenticated(
  { getAccessToken, refreshAccessToken }: Credentials,
  signal: AbortSignal | undefined,
  sendRequest: (headers: Record<string, string>) => Promise<RawResponse>,
): Promise<RawResponse> {
  const accessToken = await runUntilAborted(getAccessToken, signal);
  const response = await sendRequest(createAuthorizationHeader(accessToken));
  if (response.status !== 401) return response;
  const refreshedToken = await runUntilAborted(() => refreshAccessToken(accessToken), signal);
  return sendRequest(createAuthorizationHeader(refreshedToken));
}
