import type { Clock } from '../device';

/** Returns the `YYYY-MM-DD` date of `timeMs` in the device's current time zone. */
export function getLocalDate(clock: Pick<Clock, 'getUtcOffsetMinutes'>, timeMs: number): string {
  return new Date(timeMs + clock.getUtcOffsetMinutes(timeMs) * 60_000).toISOString().slice(0, 10);
}
