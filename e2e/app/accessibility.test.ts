import { seedTours } from '../../dev/seed/seedTours';
import { findViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

test.use({ userFields: { role: 'staff' } });

test('axe finds no serious violation in the control panel or on any screen', async ({
  app,
  page,
  server,
  user,
}) => {
  test.slow();
  const { t } = app;
  async function checkScreen(screenName: string, readyElement = app.getButton(t('common.back'))) {
    await readyElement.first().waitFor();
    // A fading element has a lower contrast than its final state.
    await expect
      .configure({ soft: true })
      .poll(() => findViolations(page, 'iframe'), screenName)
      .toEqual([]);
  }
  await seedTours(await server.createUploader(user));

  await app.getButton(t('signIn.submit')).waitFor();
  expect.soft(await findViolations(page), 'Control panel and sign-in').toEqual([]);
  await app.signIn(user);
  await checkScreen('Project list', app.getRow(t('common.status.ended')));
  await app.getButton(t('projects.add')).click();
  await checkScreen('Project form');
  await app.goBack();

  await app.openProject(t('common.status.ended'));
  await checkScreen('Project detail', app.getRadio(t('common.all')));
  await app.getButton(t('map.fullScreen')).click();
  await checkScreen('Full-screen map', app.getButton(t('common.close')));
  await app.getButton(t('common.close')).click();
  await app.selectProjectMenuItem('summary');
  await checkScreen('Tour summary', app.getText(t('summary.chart')));
  await app.goBack();
  await app.selectProjectMenuItem('export');
  await checkScreen('Export', app.getButton(t('summary.export.submit')));
  await app.goBack();

  await app.openProjectTab('pins');
  const pinWithPhoto = app.getRow(t('pins.list.photoCount', { count: 1 })).first();
  await checkScreen('Pins tab', pinWithPhoto);
  await pinWithPhoto.click();
  const photoButton = app.getRow(t('pins.photos.uploadState.done'));
  await checkScreen('Pin editor', photoButton);
  await photoButton.click();
  await checkScreen('Photo viewer', app.getButton(t('common.share')));
  await app.goBack();
  await app.goBack();

  await app.openProjectTab('documents');
  const documentRow = app.getRow(t('documents.availableOffline'));
  await checkScreen('Documents tab', documentRow);
  await documentRow.click();
  await checkScreen('Document viewer', app.getButton(t('common.zoomIn')));
  await app.goBack();
  await app.goBack();

  await app.openProject(t('common.status.draft'));
  await app.getButton(t('projectDetail.controls.start')).click();
  await checkScreen('Recording', app.getButton(t('projectDetail.controls.pause')));
  await app.goBack();
  await app.openHomeTab('pins');
  await checkScreen('Pin list', pinWithPhoto);
  await app.openHomeTab('settings');
  await checkScreen('Settings', app.getButton(t('settings.deletion.action')));
  await app.getButton(t('settings.deletion.action')).click();
  await checkScreen('Dialog', app.screen.getByRole('dialog'));
});
