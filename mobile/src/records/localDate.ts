import type { Clock } from '../device';

type TimeZoneClock = Pick<Clock, 'getUtcOffsetMinutes'>;

function formatLocalDateTime(clock: TimeZoneClock, timeMs: number): string {
  return new Date(timeMs + clock.getUtcOffsetMinutes(timeMs) * 60_000).toISOString();
}

/** Returns the `YYYY-MM-DD` date of `timeMs` in the device's current time zone. */
export function getLocalDate(clock: TimeZoneClock, timeMs: number): string {
  return formatLocalDateTime(clock, timeMs).slice(0, 10);
}

/** Returns the `HH:mm` time of `timeMs` in the device's current time zone. */
export function getLocalTime(clock: TimeZoneClock, timeMs: number): string {
  return formatLocalDateTime(clock, timeMs).slice(11, 16);
}
