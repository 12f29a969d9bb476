import { parse } from 'csv-parse/browser/esm/sync';
import type { LocationFix } from '../../mobile/src/device';
import { FIX_FIELDS, parseFixFields, REQUIRED_FIELDS, TrackFormatError } from './parseFixFields';

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

function parseHeader(header: string[]): string[] {
  const columns = header.map(
    name =>
      FIX_FIELDS.find(field => normalizeColumnName(field) === normalizeColumnName(name)) ?? name,
  );
  const missingFields = REQUIRED_FIELDS.filter(field => !columns.includes(field));
  if (missingFields.length > 0) {
    throw new TrackFormatError(
      1,
      `the header ${JSON.stringify(header.join())} lacks ${missingFields.join(', ')}; expected ${FIX_FIELDS.join()}`,
    );
  }
  // Ignoring a column such as `accuracy` or `speedKmh` would silently change the filter's result.
  for (const field of FIX_FIELDS.filter(name => !columns.includes(name))) {
    const quantity = field.replace(/[A-Z].*/, '');
    const similarName = header.find(name => normalizeColumnName(name).startsWith(quantity));
    if (similarName !== undefined) {
      throw new TrackFormatError(
        1,
        `the unit of column "${similarName}" is unknown; expected ${field}`,
      );
    }
  }
  return columns;
}

export function parseCsvTrack(text: string): LocationFix[] {
  return parse<LocationFix, Record<string, string>>(text, {
    bom: true,
    columns: parseHeader,
    comment: '#',
    comment_no_infix: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (record, { lines }) => parseFixFields(lines, field => record[field]),
  });
}
