import { parseISO } from 'date-fns/parseISO';
import type { LocationFix } from '../../mobile/src/device';

const DEFAULT_ACCURACY_M = 5;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const ZONED_TIME_PATTERN = /[T ]\d.*(Z|[+-]\d\d(:?\d\d)?)$/;

export const REQUIRED_FIELDS = ['timestamp', 'lat', 'lng'] as const;
export const FIX_FIELDS = [...REQUIRED_FIELDS, 'accuracyM', 'altitudeM', 'speedMps'] as const;
export type FixField = (typeof FIX_FIELDS)[number];

/** A track file cannot be read. The message names the line and the value. */
export class TrackFormatError extends Error {
  constructor(lineNumber: number, message: string) {
    super(`Line ${lineNumber}: ${message}`);
    this.name = 'TrackFormatError';
  }
}

/** Checks only the syntax. Out-of-range values and NaN are valid input for the recorder's filter. */
export function parseFixFields(
  lineNumber: number,
  getFieldText: (field: FixField) => string | undefined,
): LocationFix {
  function getText(field: FixField): string {
    return getFieldText(field)?.trim() ?? '';
  }

  function throwFormatError(field: FixField, expected: string): never {
    throw new TrackFormatError(
      lineNumber,
      `${field} is ${JSON.stringify(getText(field))}; expected ${expected}`,
    );
  }

  function parseNumber(field: FixField): number {
    const text = getText(field);
    if (text === 'NaN' || DECIMAL_PATTERN.test(text)) return Number(text);
    return throwFormatError(field, 'a decimal number such as 43.57');
  }

  function parseOptionalNumber(field: FixField): number | null {
    return getText(field) === '' ? null : parseNumber(field);
  }

  const timestamp = getText('timestamp').toUpperCase();
  const timeMs = ZONED_TIME_PATTERN.test(timestamp) ? parseISO(timestamp).getTime() : NaN;
  if (Number.isNaN(timeMs)) {
    throwFormatError('timestamp', 'ISO 8601 with a UTC offset, such as 2026-09-01T02:00:00Z');
  }
  return {
    lat: parseNumber('lat'),
    lng: parseNumber('lng'),
    accuracyM: parseOptionalNumber('accuracyM') ?? DEFAULT_ACCURACY_M,
    altitudeM: parseOptionalNumber('altitudeM'),
    speedMps: parseOptionalNumber('speedMps'),
    timeMs,
  };
}
