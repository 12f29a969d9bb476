import { attempt, memoize } from 'es-toolkit';
import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../system';

/** React Native defines this global but does not declare its type. */
declare const performance: { now(): number };

const getWallTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

/** Throws for a `timeZone` that `Intl` does not know, such as a manufacturer's custom id. */
function calculateUtcOffsetMinutes(timeZone: string, timeMs: number): number {
  const fields = getWallTimeFormat(timeZone).format(timeMs).split(/\D+/).map(Number);
  const [day = NaN, month = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  return Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 - Math.floor(timeMs / 60_000);
}

export function createClock(): Clock {
  const launchTimeZone = getTimeZone();
  return {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    getUtcOffsetMinutes(timeMs) {
      // Hermes's `Date` keeps the launch time zone, also after a flight from Seoul to Ulaanbaatar.
      const launchOffsetMinutes = -new Date(timeMs).getTimezoneOffset();
      const timeZone = getTimeZone();
      if (timeZone === launchTimeZone) return launchOffsetMinutes;
      const [, offsetMinutes] = attempt(() => calculateUtcOffsetMinutes(timeZone, timeMs));
      return offsetMinutes === null || Number.isNaN(offsetMinutes)
        ? launchOffsetMinutes
        : offsetMinutes;
    },
  };
}
