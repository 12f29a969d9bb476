import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createConfirmationPdf } from '../../dev/seed/createConfirmationPdf';
import { createJpeg } from '../../backend/test/record-factories';
import type { TestServer } from '../support/TestServer';
import { expect, test } from './consoleFixtures';

/** Returns the names of the tables in which any column contains `text`. */
async function findTablesContaining(server: TestServer, text: string): Promise<string[]> {
  const rows = await server.queryRows<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables
     WHERE CASE WHEN schemaname = 'public' THEN xpath_exists('//row', query_to_xml(
       format('SELECT 1 FROM %I AS stored WHERE strpos(stored::text, %L) > 0 LIMIT 1', tablename, $1::text),
       false, false, '')) END
     ORDER BY tablename`,
    [text],
  );
  return rows.map(row => row.name);
}

test('a PDF that the office assigns to a new draft opens offline after the guide has synced', async ({
  app,
  panel,
  office,
  user,
}) => {
  await app.signIn(user);
  await office.openPath(`/admin/accounts/${user.id}`);
  await office.pressControl('projects.newDraft');
  await office.getField('projects.name').fill('고비 4박 5일');
  await office.getField('projects.startDate').fill('2026-09-01');
  await office.getField('projects.endDate').fill('2026-09-05');
  await office.pressControl('projects.createDraft');
  await office.assignDocument(
    '여행 확정서 Өмнөговь.pdf',
    await createConfirmationPdf(['2026-09-01']),
  );
  await expect(office.page.getByText(office.t('documents.notDownloaded'))).toBeVisible();

  await app.syncNow();
  await expect(async () => {
    await office.page.reload();
    expect(await office.page.getByRole('article').innerText()).toContain(
      office.t('documents.downloaded', { downloadedAt: '' }),
    );
  }).toPass();
  await app.waitUntilSynced();
  await panel.setOffline(true);
  await app.openHomeTab('projects');
  await app.openProject('고비 4박 5일');
  await app.openProjectTab('documents');
  await app.getRow('여행 확정서 Өмнөговь').click();

  await expect(
    app.getText(app.t('documents.pageNumber', { pageNumber: 1, pageCount: 2 })),
  ).toBeVisible();
});

test('the year of a date field takes at most four digits', async ({ office }) => {
  await office.openPath('/admin/projects');
  await office.getField('projects.fromDate').pressSequentially('1111111111');
  await expect(office.getField('projects.fromDate')).toHaveValue('1111-11-11');
});

test('a completed deletion request erases the server’s copy, and an offline phone purges its own', async ({
  app,
  panel,
  office,
  server,
  user,
}) => {
  const marker = randomUUID().slice(-12);
  const projectName = `Tour ${marker}`;
  const photos = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await app.signIn(user);
  await app.recordNewProject(projectName);
  await panel.playTrack('Walk, 200 m');
  await app.addPin('meal', `Synced ${marker}`, { photos });
  await panel.stopFixes();
  await app.goBack();
  await app.syncNow();
  await app.getButton(app.t('settings.deletion.action')).click();
  await app.getDialogButton(app.t('settings.deletion.confirm')).click();
  await expect(app.getText(app.t('settings.deletion.status.sent'))).toBeVisible();

  await panel.setOffline(true);
  await app.openHomeTab('projects');
  await app.openProject(projectName);
  await app.addPin('sight', `Unsynced ${marker}`, { photos });
  await app.goBack();

  const [{ requestId, projectId }] = await server.queryRows(
    'SELECT id AS "requestId", project_ids[1] AS "projectId" FROM deletion_requests WHERE user_id = $1',
    [user.id],
  );
  await office.openPath(`/admin/projects/${projectId}`);
  await office.assignDocument(`Voucher ${marker}.jpg`, photos.buffer);
  const getServerContent = async () => ({
    tables: await findTablesContaining(server, marker),
    hasPoints:
      (await server.queryRows('SELECT FROM track_points WHERE project_id = $1', [projectId]))
        .length > 0,
    hasFiles: existsSync(path.join(server.mediaDirectory, 'projects', projectId)),
  });
  expect(await getServerContent()).toEqual({
    tables: ['media', 'pins', 'projects'],
    hasPoints: true,
    hasFiles: true,
  });

  await office.openPath(`/admin/deletion-requests/${requestId}`);
  await office.getField('deletionRequests.confirmation').check();
  await office.pressControl('deletionRequests.complete');
  const noContent = { tables: [], hasPoints: false, hasFiles: false };
  expect(await getServerContent()).toEqual(noContent);

  await panel.setOffline(false);
  await expect(app.getRow(projectName)).toHaveCount(0);
  await expect(panel.locationIndicator).toBeHidden();
  await app.waitUntilSynced();
  await expect(app.getText(app.t('settings.deletion.status.done'))).toBeVisible();
  expect(await getServerContent()).toEqual(noContent);
});
