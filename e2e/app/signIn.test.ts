import { expect, test } from '../support/fixtures';

test('acceptance 1: an unapproved account sees the message and no project list', async ({
  app,
  server,
}) => {
  await app.submitLogin(await server.createUser({ approved: false }));

  await expect(app.getText(app.t('session.notice.not_approved'))).toBeVisible();
  await expect(app.getButton(app.t('signIn.submit'))).toBeEnabled();
  await expect(app.getButton(app.t('projects.add'))).toBeHidden();
});
