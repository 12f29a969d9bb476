import { truncateCodePoints, type Locale } from '@ovoo/core';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Database } from '../database/Database';
import { listProjectPins } from '../database/pinRepository';
import { listTrackDays } from '../database/trackDayRepository';
import type { RouteSelection } from '../database/trackSummaryRepository';
import type { DeviceServices } from '../device';
import { createSharedFilePath } from '../media/sharedFiles';
import { requireProject } from '../records/projectWrites';
import { writeDaysCsv, writePinsCsv } from './csvExport';
import type { ExportContext } from './exportContext';
import { writeGpx } from './gpxExport';

/** Leaves room in the file name for the date and the suffix. */
const MAX_FILE_PROJECT_NAME_LENGTH = 36;

const EXPORT_FORMATS = {
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml', suffixKey: null, writeFile: writeGpx },
  pins_csv: {
    extension: 'csv',
    mimeType: 'text/csv',
    suffixKey: 'exportFile.pinsFileSuffix',
    writeFile: writePinsCsv,
  },
  days_csv: {
    extension: 'csv',
    mimeType: 'text/csv',
    suffixKey: 'exportFile.daysFileSuffix',
    writeFile: writeDaysCsv,
  },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export interface ExportRequest extends RouteSelection {
  format: ExportFormat;
}

export interface ExportOptions {
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ExportDependencies extends Pick<
  DeviceServices,
  'clock' | 'fileSystem' | 'shareSheet'
> {
  database: Database;
  t: TFunction;
  getLocale: () => Locale;
}

/** Writes a project or one of its days to a file from local data, and opens the share sheet. */
export class ExportService {
  constructor(private readonly dependencies: ExportDependencies) {}

  /** A cancelled or failed export leaves no partial file. */
  async shareExport(
    request: ExportRequest,
    { signal, onProgress }: ExportOptions = {},
  ): Promise<'shared' | 'cancelled'> {
    const { fileSystem, shareSheet, t } = this.dependencies;
    const { extension, mimeType, suffixKey, writeFile } = EXPORT_FORMATS[request.format];
    const context = await this.loadContext(request);
    const projectName = truncateCodePoints(
      context.project.name.normalize('NFC'),
      MAX_FILE_PROJECT_NAME_LENGTH,
    );
    const title = compact([projectName, request.localDate, suffixKey && t(suffixKey)]).join(' ');
    const path = await createSharedFilePath(fileSystem, title, extension);
    try {
      await writeFile(context, async (text, progress) => {
        await fileSystem.appendText(path, text);
        if (signal?.aborted) throw new Error('The export signal was aborted');
        onProgress?.(progress);
      });
      // A deletion during the export removes the unread points, which truncates the route.
      await requireProject(context.sql, request.projectId);
    } catch (error) {
      await fileSystem.deletePath(path);
      if (signal?.aborted) return 'cancelled';
      throw error;
    }
    await shareSheet.shareFile(path, mimeType);
    return 'shared';
  }

  private async loadContext({ projectId, localDate }: RouteSelection): Promise<ExportContext> {
    const { database, clock, t, getLocale } = this.dependencies;
    const isExported = (record: { localDate: string }): boolean =>
      localDate === null || record.localDate === localDate;
    return {
      sql: database,
      clock,
      t,
      locale: getLocale(),
      project: await requireProject(database, projectId),
      days: (await listTrackDays(database, projectId)).filter(isExported),
      pins: (await listProjectPins(database, projectId)).filter(isExported),
    };
  }
}
