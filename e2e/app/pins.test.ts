import { getCategoryLabel } from '@ovoo/core';
import { drawPhoto } from '../../dev/seed/drawPhoto';
import { expect, test } from '../support/fixtures';
import { expectMapToShow } from '../support/mapAssertions';

test.beforeEach(async ({ app, user }) => {
  await app.signIn(user);
  await app.recordNewProject('Gobi Day Tour');
});

test('acceptance 5: a meal pin with 2 photos is on the map and in the pin list', async ({
  app,
  server,
  user,
}) => {
  const photos = [
    { name: 'dunes.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto('dunes', 2_400) },
    { name: 'camp.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto('camp', 800) },
  ];

  await app.addPin('meal', 'lunch stop', { photos });
  await app.panel.stopFixes();

  await expectMapToShow(app, ['meal']);
  await app.goBack();
  await app.openHomeTab('pins');
  const row = app.getRow('lunch stop');
  await expect(row).toContainText(getCategoryLabel('meal', 'ko'));
  await expect
    .poll(() =>
      row
        .locator('img')
        .evaluateAll((images: HTMLImageElement[]) => images.map(image => image.naturalWidth > 0)),
    )
    .toEqual([true, true]);
  await app.syncNow();
  expect(
    await server.queryRows('SELECT width, height FROM media WHERE owner_id = $1 ORDER BY width', [
      user.id,
    ]),
  ).toEqual([
    { width: 800, height: 600 },
    { width: 1_920, height: 1_440 },
  ]);
});

test('acceptance 6: 3 pins added offline reach the server after reconnecting', async ({
  app,
  panel,
  server,
  user,
}) => {
  const listStoredPins = () =>
    server.queryRows(
      `SELECT category_id, memo FROM pins
       WHERE project_id IN (SELECT id FROM projects WHERE owner_id = $1) ORDER BY created_at`,
      [user.id],
    );
  const zeroPendingCount = app.getFigure(app.t('settings.sync.pendingCount'), '0');
  await panel.setOffline(true);
  await app.addPin('sight', 'Ёлын ам');
  await app.addPin('meal', '점심');
  await app.addPin('hazard', 'Үер');
  await panel.stopFixes();
  await app.goBack();
  await app.openHomeTab('settings');
  await expect(app.getText(app.t('settings.sync.offline'))).toBeVisible();
  await expect(zeroPendingCount).toBeHidden();
  expect(await listStoredPins()).toEqual([]);

  await panel.setOffline(false);

  await expect(zeroPendingCount).toBeVisible();
  expect(await listStoredPins()).toEqual([
    { category_id: 'sight', memo: 'Ёлын ам' },
    { category_id: 'meal', memo: '점심' },
    { category_id: 'hazard', memo: 'Үер' },
  ]);
});
