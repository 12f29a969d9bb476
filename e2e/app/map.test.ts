import { getCategoryLabel } from '@ovoo/core';
import { getPointAt } from '../../dev/seed/RecordUploader';
import { createStraightTrack } from '../support/createStraightTrack';
import { expect, test } from '../support/fixtures';
import {
  countRoutePixelsAtTopEdge,
  expectMapToShow,
  expectRouteLength,
} from '../support/mapAssertions';

const PROJECT_NAME = 'Gobi Day Tour';

test.describe('a project with points on 2 dates', () => {
  test.beforeEach(async ({ app, server, user }) => {
    const uploader = await server.createUploader(user);
    const { points } = await uploader.createTour({ name: PROJECT_NAME }, [
      ...createStraightTrack('2026-09-01T02:00Z', 28),
      // The second day repeats the middle of the first, so both lie in the same map area.
      ...createStraightTrack('2026-09-02T02:00Z', 10, 43.579),
    ]);
    await uploader.createPin(getPointAt(points, 0.25), 'meal', 'first day');
    await uploader.createPin(getPointAt(points, 1), 'sight', 'second day');
    await app.signIn(user);
    await app.openProject(PROJECT_NAME);
    await expectRouteLength(app, '4.0 km');
  });

  test('acceptance 7: the second date chip shows only the route and pins of that day', async ({
    app,
  }) => {
    await expectMapToShow(app, ['route', 'meal', 'sight']);
    const chips = app.screen.getByRole('radio');
    await expect(chips).toHaveText([app.t('common.all'), '9월 1일', '9월 2일']);

    await chips.last().click();

    await expectRouteLength(app, '1.0 km');
    await expectMapToShow(app, ['route', 'sight']);
    // The first day's line would cross the edges of a view that fits the second day.
    expect(await countRoutePixelsAtTopEdge(app)).toBe(0);
    await app.openProjectTab('pins');
    await expect(app.getRow('second day')).toBeVisible();
    await expect(app.getRow('first day')).toBeHidden();
  });

  test('acceptance 8: the full-screen map zooms in 2 levels and closes to the detail', async ({
    app,
  }) => {
    const getZoom = async () => Number(await app.map.getAttribute('data-zoom'));
    const menuButton = app.getButton(app.t('projectDetail.menu.title'));
    await app.getButton(app.t('map.fullScreen')).click();
    await expect(menuButton).toBeHidden();
    await expectMapToShow(app, ['route', 'meal', 'sight']);
    expect(await app.map.boundingBox()).toMatchObject({ width: 390, height: 844 });
    const initialZoom = await getZoom();

    await app.getButton(app.t('common.zoomIn')).click();
    await app.getButton(app.t('common.zoomIn')).click();

    await expect.poll(getZoom).toBeCloseTo(initialZoom + 2);
    await app.getButton(app.t('common.close')).click();
    await expect(menuButton).toBeVisible();
  });
});

test('regression 16: the first map, opened offline, draws 3 points and a pin on the plain background', async ({
  app,
  panel,
  user,
}) => {
  await app.signIn(user);
  await panel.setOffline(true);
  await panel.loadFixes(createStraightTrack('2026-09-01T02:00Z', 3));
  await app.recordNewProject(PROJECT_NAME);
  await expectMapToShow(app, []);

  await panel.playTrack();
  await app.addPin('lodging', '');

  await expectMapToShow(app, ['route', 'lodging']);
});

test('outside recording, a pin is placed by a tap, moved by a drag and selected on the map', async ({
  app,
  page,
  user,
}) => {
  const coordinates = app.getText(/^\d+\.\d+, \d+\.\d+$/);
  const getLongitude = async () => Number((await coordinates.innerText()).split(', ')[1]);
  await app.signIn(user);
  await app.createProject(PROJECT_NAME);
  await app.openProject(PROJECT_NAME);
  await app.getButton(app.t('pins.addPin')).click();
  await app.getRadio(getCategoryLabel('hazard', 'ko')).click();

  await app.map.click();
  const tappedLongitude = await getLongitude();
  await app.map.locator('.maplibregl-marker').hover();
  await page.mouse.down();
  await app.map.hover({ position: { x: 60, y: 80 }, force: true });
  await page.mouse.up();

  await expect.poll(getLongitude).toBeLessThan(tappedLongitude);
  await app.getButton(app.t('common.save')).click();
  await app.getButton(app.t('map.fullScreen')).click();
  await expect(app.getButton(app.t('common.close'))).toBeVisible();
  await expectMapToShow(app, ['hazard']);
  await app.map.click();
  await expect(app.getRow(getCategoryLabel('hazard', 'ko'))).toBeVisible();
});
