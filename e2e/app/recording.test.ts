import { calculateRouteLength, formatKilometers } from '@ovoo/core';
import { generateTourFixes } from '../../dev/tracks/generateTour';
import { expect, test } from '../support/fixtures';
import { expectMapToShow, expectRouteLength } from '../support/mapAssertions';
import type { TestServer, TestUser } from '../support/TestServer';

const PROJECT_NAME = 'Gobi Day Tour';

function listStoredPoints(server: TestServer, user: TestUser) {
  return server.queryRows('SELECT lat, lng FROM track_points WHERE owner_id = $1 ORDER BY id', [
    user.id,
  ]);
}

test.beforeEach(({ app, user }) => app.signIn(user));

test('acceptance 3: a 200 m walk with the screen locked is recorded as 0.2 km', async ({
  app,
  panel,
}) => {
  await app.recordNewProject(PROJECT_NAME);

  await panel.setScreenLocked(true);
  await expect(panel.notifications).toContainText([PROJECT_NAME]);
  await panel.playTrack('Walk, 200 m');
  await panel.setScreenLocked(false);
  await app.stopRecording();

  await expect(app.getText(app.t('common.status.ended'))).toBeVisible();
  await expectRouteLength(app, '0.2 km');
  await expectMapToShow(app, ['route']);
});

test('acceptance 4: an ended project uses no location and gains no point in 5 minutes', async ({
  app,
  panel,
  server,
  user,
}) => {
  await app.recordNewProject(PROJECT_NAME);
  await panel.playTrack('Walk, 200 m');
  await expect(panel.locationIndicator).toBeVisible();

  await app.stopRecording();
  await expect(panel.locationIndicator).toBeHidden();
  await app.goBack();
  await app.syncNow();
  const pointsAtEnd = await listStoredPoints(server, user);
  await panel.playTrack('Walk, 3 km');
  await panel.getButton('+5 min').click();
  await app.syncNow();

  expect(pointsAtEnd.length).toBeGreaterThan(15);
  expect(await listStoredPoints(server, user)).toEqual(pointsAtEnd);
  await expect(panel.locationIndicator).toBeHidden();
  await panel.setScreenLocked(true);
  await expect(panel.notifications).toHaveCount(0);
});

test('acceptance 11: a denied location permission shows the banner and keeps the draft', async ({
  app,
  panel,
  page,
}) => {
  await panel.selectOption('Location permission', 'Denied');
  await app.createProject(PROJECT_NAME);
  await app.openProject(PROJECT_NAME);

  await app.getButton(app.t('projectDetail.controls.start')).click();

  await expect(app.getText(app.t('projectDetail.locationProblem.title'))).toBeVisible();
  await expect(app.getText(app.t('common.status.draft'))).toBeVisible();
  await expect(panel.locationIndicator).toBeHidden();
  await app.getButton(app.t('projectDetail.locationProblem.openSettings')).click();
  await expect(page.getByText('System settings for Ovoo')).toBeVisible();
});

test('the Pause action of the notification stops location use while the screen is locked', async ({
  app,
  panel,
}) => {
  await app.recordNewProject(PROJECT_NAME);
  await panel.setScreenLocked(true);

  await panel.notifications.getByRole('button', { name: app.t('recording.pauseAction') }).click();

  await expect(panel.locationIndicator).toBeHidden();
  await panel.setScreenLocked(false);
  await expect(app.getButton(app.t('projectDetail.controls.resume'))).toBeVisible();
});

test('a drive recorded offline survives a reload and reaches PostgreSQL point for point', async ({
  app,
  panel,
  page,
  server,
  user,
}) => {
  const fixes = generateTourFixes({ seed: 7, pointCount: 1_100 });
  const expectedLength = `${formatKilometers(calculateRouteLength(fixes).lengthM)} km`;
  await panel.setOffline(true);
  await panel.loadFixes(fixes);
  await app.recordNewProject(PROJECT_NAME);
  await panel.playTrack();
  await expectRouteLength(app, expectedLength);

  await panel.stopFixes();
  await page.reload();
  await app.openProject(PROJECT_NAME);
  await expectRouteLength(app, expectedLength);
  await expect(panel.locationIndicator).toBeVisible();
  await app.stopRecording();
  await app.goBack();
  expect(await listStoredPoints(server, user)).toEqual([]);
  await panel.setOffline(false);
  await app.waitUntilSynced();

  expect(await listStoredPoints(server, user)).toEqual(fixes.map(({ lat, lng }) => ({ lat, lng })));
});
