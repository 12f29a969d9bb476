import { CATEGORY_IDS, getCategoryLabel } from '@ovoo/core';
import { expect, test } from '../support/fixtures';

test('acceptance 10: switching to Mongolian changes every label without a restart', async ({
  app,
  page,
  user,
}) => {
  await app.signIn(user);
  await app.openHomeTab('pins');
  await expect(app.getRadio(getCategoryLabel('meal', 'ko'))).toBeVisible();
  await app.openHomeTab('settings');
  const loadedUrls: string[] = [];
  page.on('framenavigated', frame => loadedUrls.push(frame.url()));

  await app.getRadio(app.t('common.language.mn')).click();
  await app.i18n.changeLanguage('mn');

  for (const tab of ['settings', 'projects', 'pins'] as const) {
    await app.openHomeTab(tab);
    await expect(app.getTab(app.t(`common.tabs.${tab}`))).toHaveAttribute('aria-selected', 'true');
    const labels = await app.screen.locator('body').ariaSnapshot();
    expect(labels.replaceAll(app.t('common.language.ko'), '')).not.toMatch(/\p{Script=Hangul}/u);
  }
  for (const categoryId of CATEGORY_IDS) {
    await expect(app.getRadio(getCategoryLabel(categoryId, 'mn'))).toBeVisible();
  }
  expect(loadedUrls).toEqual([]);
});
