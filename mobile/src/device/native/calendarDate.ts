import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns local midnight. `new Date(date)` would return midnight in UTC. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

/** Uses local time. `toISOString` would give the previous day before 08:00 in Ulaanbaatar. */
export function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
