import { delay } from 'es-toolkit';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(isSatisfied: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`Not true after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await delay(POLL_INTERVAL_MS);
  }
}
