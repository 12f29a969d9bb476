import { DARK_THEME } from '../../mobile/src/theme/themes';
import { expect, test } from '../support/fixtures';
import { PhoneApp } from '../support/PhoneApp';
import { countImagePixels } from '../support/pixels';

test('a second tab explains that the preview is open, and starts when the first closes', async ({
  app,
  context,
  server,
}) => {
  await app.getButton(app.t('signIn.submit')).waitFor();

  const secondTab = await PhoneApp.launch(await context.newPage(), server.previewUrl);
  await expect(secondTab.page.getByText('The preview is open in another tab')).toBeVisible();
  await app.page.close();

  await expect(secondTab.getButton(app.t('signIn.submit'))).toBeVisible();
});

test('erasing the app gives a first launch with the selected language, size and appearance', async ({
  app,
  panel,
  page,
  user,
}) => {
  await app.signIn(user);
  await panel.selectOption('Language at first launch', 'Mongolian');
  await panel.selectOption('Screen size', '360 × 640');
  await page.emulateMedia({ colorScheme: null });
  await panel.selectOption('Appearance', 'Dark');

  page.once('dialog', dialog => dialog.accept());
  await panel.getButton('Erase app data').click();

  const signInButton = app.getButton(app.t('signIn.submit', { lng: 'mn' }));
  await expect(signInButton).toBeVisible();
  expect(
    await countImagePixels(await signInButton.screenshot(), DARK_THEME.colors.primary),
  ).toBeGreaterThan(5_000);
  expect(await app.screen.locator('body').boundingBox()).toMatchObject({ width: 360, height: 640 });
});

test('a malformed track file is reported with its line and value', async ({ panel }) => {
  await panel.loadTrackFile('drive.csv', 'timestamp,lat,lng\n2026-09-01T02:00:00Z,north,104.42');

  await expect(panel.root.getByRole('alert')).toContainText('drive.csv: Line 2: lat is "north"');
});
