import type { ParsedUrlQueryInput } from 'node:querystring';
import {
  formatKilometers,
  getCategoryLabel,
  MIN_REPORTED_GAP_LENGTH_M,
  type CategoryId,
  type Locale,
} from '@ovoo/core';
import { createQueryUrl } from './page-locals.middleware';
import { translateKey } from './translate';

/** Handlebars passes this after a helper's positional arguments. */
interface HelperOptions {
  hash: ParsedUrlQueryInput;
  data: { root: { locale: Locale; query: object } };
}

/** Returns a function that formats an ISO 8601 datetime as `2026-09-01 10:00` in `timeZone`. */
export function createDatetimeFormatter(timeZone: string): (datetime: string) => string {
  // The Swedish locale's short format is ISO 8601's.
  const format = Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return datetime => format.format(new Date(datetime));
}

function formatDistance(lengthM: number, locale: Locale): string {
  const kilometers = Number(formatKilometers(lengthM));
  const unit = translateKey(locale, 'projects.kilometerUnit');
  return `${kilometers.toLocaleString('en', { minimumFractionDigits: 1 })} ${unit}`;
}

function formatFileSize(bytes: number): string {
  return bytes < 1024 ** 2
    ? `${Math.ceil(bytes / 1024)} KB`
    : `${(bytes / 1024 ** 2).toFixed(1)} MB`;
}

export function createViewHelpers(
  timeZone: string,
): Record<string, (...parameters: never[]) => unknown> {
  const numberFormat = Intl.NumberFormat('en');
  return {
    // Positional arguments are the segments of the key: {{t "roles" account.role}}.
    t: (...parameters: (string | HelperOptions)[]) => {
      const { data, hash } = parameters.pop() as HelperOptions;
      return translateKey(data.root.locale, (parameters as string[]).join('.'), hash);
    },
    createQueryUrl: ({ data, hash }: HelperOptions) => createQueryUrl(data.root.query, hash),
    equals: (left: unknown, right: unknown) => left === right,
    hasFilter: ({ page, ...filter }: Record<string, unknown> = {}) =>
      Object.values(filter).some(Boolean),
    isReportedGap: (gapLengthM: number) => gapLengthM >= MIN_REPORTED_GAP_LENGTH_M,
    getCategoryLabel: (id: CategoryId, { data }: HelperOptions) =>
      getCategoryLabel(id, data.root.locale),
    formatPercentage: (part: number, total: number) => `${total && (100 * part) / total}%`,
    formatDatetime: createDatetimeFormatter(timeZone),
    formatNumber: (value: number) => numberFormat.format(value),
    formatDistance: (lengthM: number, { data }: HelperOptions) =>
      formatDistance(lengthM, data.root.locale),
    formatFileSize,
  };
}
