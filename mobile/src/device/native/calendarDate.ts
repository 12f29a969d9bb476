import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns local noon, which is the same day for the picker even if Hermes has a stale time zone. */
export function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

/** Uses local time. `toISOString` would give the previous day before 08:00 in Ulaanbaatar. */
export function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
