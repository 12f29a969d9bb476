import type { Locale, Pin, Project } from '@ovoo/core';
import type { TFunction } from 'i18next';
import type { SqlExecutor } from '../database/Database';
import type { TrackDay } from '../database/trackDayRepository';
import type { Clock } from '../device';

/** `days` and `pins` are limited to the exported dates and are in date order. */
export interface ExportContext {
  sql: SqlExecutor;
  clock: Clock;
  t: TFunction;
  locale: Locale;
  project: Project;
  days: readonly TrackDay[];
  pins: readonly Pin[];
}

/** `progress` is the fraction of the file that is complete after `text`. */
export type ChunkWriter = (text: string, progress: number) => Promise<void>;
