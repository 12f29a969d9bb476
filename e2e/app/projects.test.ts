import { expect, test } from '../support/fixtures';

test('acceptance 2: a project created from the empty list is the one draft', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await expect(app.getText(app.t('projects.empty.title'))).toBeVisible();

  await app.createProject('Gobi Day Tour', { startDate: '2026-09-01', endDate: '2026-09-03' });

  const draftRows = app.getRow(app.t('common.status.draft'));
  await expect(draftRows).toHaveCount(1);
  await expect(draftRows).toContainText('Gobi Day Tour');
  await expect(draftRows).toContainText('2026년 9월 1일 – 9월 3일');
  await expect(app.getText(app.t('projects.empty.title'))).toBeHidden();
});
