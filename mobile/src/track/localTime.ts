import type { Clock } from '../device';

/** Returns the `HH:mm` time of `timeMs` in the device's current time zone. */
export function getLocalTime(clock: Pick<Clock, 'getUtcOffsetMinutes'>, timeMs: number): string {
  return new Date(timeMs + clock.getUtcOffsetMinutes(timeMs) * 60_000).toISOString().slice(11, 16);
}
