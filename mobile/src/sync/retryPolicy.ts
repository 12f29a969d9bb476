const INITIAL_RETRY_DELAY_MS = 5_000;
export const MAX_RETRY_DELAY_MS = 10 * 60_000;
const MAX_ISOLATED_RETRY_DELAY_MS = 24 * 60 * 60_000;

export interface RetryState {
  failedAtMs: number | null;
  retryDelayMs: number | null;
}

/** Returns 5 s doubling to 10 minutes; each isolated failure doubles that again, up to 24 hours. */
export function getRetryDelayMs(failureCount: number, isolatedFailureCount = 0): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.min(delayMs * 2 ** isolatedFailureCount, MAX_ISOLATED_RETRY_DELAY_MS);
}

/** Returns 0 if `nowMs` precedes the failure, so that a clock set back cannot postpone a retry. */
export function getRemainingDelayMs(
  { failedAtMs, retryDelayMs }: RetryState,
  nowMs: number,
): number {
  if (failedAtMs === null || retryDelayMs === null || nowMs < failedAtMs) return 0;
  return Math.max(0, failedAtMs + retryDelayMs - nowMs);
}
