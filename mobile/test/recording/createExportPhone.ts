import { createTrackPoints } from '../../../dev/tracks/generateTour';
import type { LocationFix } from '../../src/device';
import type { ExportFormat } from '../../src/export/ExportService';
import { appendTrackPoints } from '../../src/track/trackStorage';
import { createPhoneWithProject } from './createRecordingPhone';

/** Returns an offline phone whose project holds `fixes` as points. */
export async function createExportPhone(fixes: LocationFix[] = []) {
  const phone = await createPhoneWithProject();
  const { projectId } = phone;
  await phone.user.database.runTransaction(transaction =>
    appendTrackPoints(transaction, projectId, createTrackPoints(projectId, fixes)),
  );
  return Object.assign(phone, {
    async exportFile(format: ExportFormat, localDate: string | null = null) {
      await phone.user.exports.shareExport({ projectId, localDate, format });
      const file = phone.device.shareSheet.sharedFiles.at(-1)!;
      return { ...file, text: file.bytes.toString() };
    },
  });
}
