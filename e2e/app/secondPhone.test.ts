import { drawPhoto } from '../../dev/seed/drawPhoto';
import { expect, test } from '../support/fixtures';
import { expectMapToShow, expectRouteLength } from '../support/mapAssertions';

const PROJECT_NAME = 'Gobi Day Tour';

test.use({ userFields: { role: 'staff' } });

test('signing in on a second phone restores the route, pins, photos and documents', async ({
  app,
  secondApp,
  user,
}) => {
  const image = {
    name: 'voucher.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto('camp', 400),
  };
  const { t } = app;
  await app.signIn(user);
  await app.recordNewProject(PROJECT_NAME);
  await app.panel.playTrack('Walk, 200 m');
  await app.addPin('lodging', 'Гэр бааз', { photos: image });
  await app.stopRecording();
  await app.openProjectTab('documents');
  await app.pickFiles(t('documents.attach'), image);
  await expect(app.getRow('voucher')).toBeVisible();
  await app.goBack();
  await app.waitUntilSynced();

  await secondApp.signIn(user);
  await secondApp.openProject(PROJECT_NAME);

  await expectRouteLength(secondApp, '0.2 km');
  await expectMapToShow(secondApp, ['route', 'lodging']);
  await expect(secondApp.panel.locationIndicator).toBeHidden();
  await secondApp.openProjectTab('pins');
  await expect(secondApp.getRow('Гэр бааз').locator('img')).toHaveCount(1);
  await secondApp.openProjectTab('documents');
  await secondApp.getRow(t('documents.availableOffline')).click();
  const { bytes } = await secondApp.readSharedFile(t('documents.saveAsPdf'));
  expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});
