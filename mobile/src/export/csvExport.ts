import {
  CATEGORY_IDS,
  formatKilometers,
  getCategoryLabel,
  SPREADSHEET_CSV_OPTIONS,
  type Pin,
} from '@ovoo/core';
import { stringify } from 'csv-stringify/browser/esm/sync';
import { round, sumBy, uniq } from 'es-toolkit';
import type { TrackDay } from '../database/trackDayRepository';
import { getLocalDate, getLocalTime } from '../records/localDate';
import type { ChunkWriter, ExportContext } from './exportContext';

/** A number is written unquoted and a string as text, so a spreadsheet keeps both types. */
type Cell = string | number | null;

export function writePinsCsv(
  { t, clock, locale, pins }: ExportContext,
  writeChunk: ChunkWriter,
): Promise<void> {
  const columns = ['date', 'category', 'memo', 'latitude', 'longitude', 'createdAt'] as const;
  const header = columns.map(column => t(`exportFile.columns.${column}`));
  const rows = pins.map((pin): Cell[] => {
    const createdAtMs = Date.parse(pin.createdAt);
    return [
      pin.localDate,
      getCategoryLabel(pin.categoryId, locale),
      pin.memo,
      round(pin.lat, 7),
      round(pin.lng, 7),
      `${getLocalDate(clock, createdAtMs)} ${getLocalTime(clock, createdAtMs)}`,
    ];
  });
  return writeChunk(stringify([header, ...rows], SPREADSHEET_CSV_OPTIONS), 1);
}

/** Sums unrounded values, so the total equals the figure on screen. */
function createTotalCells(days: readonly TrackDay[], pins: readonly Pin[]): Cell[] {
  return [
    Number(formatKilometers(sumBy(days, day => day.lengthM))),
    Number(formatKilometers(sumBy(days, day => day.gapLengthM))),
    Math.round(sumBy(days, day => day.movingTimeMs) / 60_000),
    pins.length,
    ...CATEGORY_IDS.map(categoryId => pins.filter(pin => pin.categoryId === categoryId).length),
  ];
}

/** Writes a row for each date that has points or pins, then a row of totals. */
export function writeDaysCsv(
  { t, clock, locale, days, pins }: ExportContext,
  writeChunk: ChunkWriter,
): Promise<void> {
  const columns = [
    'date',
    'startTime',
    'endTime',
    'distance',
    'gapDistance',
    'movingTime',
    'pinCount',
  ] as const;
  const header = [
    ...columns.map(column => t(`exportFile.columns.${column}`)),
    ...CATEGORY_IDS.map(categoryId => getCategoryLabel(categoryId, locale)),
  ];
  const localDates = uniq([...days, ...pins].map(record => record.localDate)).sort();
  const rows = localDates.map((localDate): Cell[] => {
    const day = days.find(record => record.localDate === localDate);
    const dayPins = pins.filter(pin => pin.localDate === localDate);
    return [
      localDate,
      day ? getLocalTime(clock, day.startTimeMs) : null,
      day ? getLocalTime(clock, day.endTimeMs) : null,
      ...createTotalCells(day ? [day] : [], dayPins),
    ];
  });
  const totalRow = [t('exportFile.total'), null, null, ...createTotalCells(days, pins)];
  return writeChunk(stringify([header, ...rows, totalRow], SPREADSHEET_CSV_OPTIONS), 1);
}
