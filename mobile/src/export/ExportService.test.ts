import { readdirSync } from 'node:fs';
import { createExportPhone } from '../../test/recording/createExportPhone';
import { createMotion } from '../../test/recording/testFixes';
import type { ExportOptions } from './ExportService';

it('names the file after the project, the day and the contents, even with a long name', async () => {
  const phone = await createExportPhone();
  await phone.user.projects.updateProject(phone.projectId, {
    ...phone.project,
    name: `../Говь/${'고비'.repeat(36)}`,
  });
  const baseName = `Говь ${'고비'.repeat(14)}`;
  expect(await phone.exportFile('gpx')).toMatchObject({
    fileName: `${baseName}.gpx`,
    mimeType: 'application/gpx+xml',
  });
  await phone.app.setLocale('mn');
  expect(await phone.exportFile('pins_csv', '2026-09-02')).toMatchObject({
    fileName: `${baseName} 2026-09-02 тэмдэглэгээ.csv`,
    mimeType: 'text/csv',
  });
});

describe('with 5,000 points', () => {
  let phone: Awaited<ReturnType<typeof createExportPhone>>;

  beforeEach(async () => {
    phone = await createExportPhone(createMotion({ count: 5000 }));
  });

  function exportGpx(options: ExportOptions) {
    return phone.user.exports.shareExport(
      { projectId: phone.projectId, localDate: null, format: 'gpx' },
      options,
    );
  }

  function expectNoFile() {
    const cachedNames = readdirSync(phone.device.fileSystem.cacheDirectory, {
      recursive: true,
      encoding: 'utf8',
    });
    expect(cachedNames.filter(name => name.endsWith('.gpx'))).toEqual([]);
    expect(phone.device.shareSheet.sharedFiles).toEqual([]);
  }

  it('reports progress for each page', async () => {
    const fractions = new Set();
    expect(await exportGpx({ onProgress: fraction => fractions.add(fraction) })).toBe('shared');
    expect([...fractions]).toEqual([0, 0.4, 0.8, 1]);
  });

  it('stops at cancellation and leaves no file', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(fraction => fraction > 0 && controller.abort());
    expect(await exportGpx({ signal: controller.signal, onProgress })).toBe('cancelled');
    expect(onProgress).toHaveBeenLastCalledWith(0.4);
    expectNoFile();
  });

  it('rejects when the storage fills and leaves no file', async () => {
    const onProgress = () => (phone.device.disk.freeSpaceBytes = 0);
    await expect(exportGpx({ onProgress })).rejects.toThrow(/ENOSPC/);
    expectNoFile();
  });

  it('shares no truncated route when the project is deleted meanwhile', async () => {
    const onProgress = (fraction: number) =>
      fraction === 0.4 &&
      void phone.user.projects.deleteProject(phone.projectId).catch(() => undefined);
    await expect(exportGpx({ onProgress })).rejects.toMatchObject({ code: 'record_deleted' });
    expectNoFile();
  });
});
