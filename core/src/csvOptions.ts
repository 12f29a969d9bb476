/** csv-stringify options with which Excel decodes the file as UTF-8 and evaluates no text cell. */
export const SPREADSHEET_CSV_OPTIONS = {
  bom: true,
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
} as const;
