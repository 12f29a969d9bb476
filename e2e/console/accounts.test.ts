import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from './consoleFixtures';
import { AUTHORIZATION_PATH, BackendPage } from './BackendPage';

test('a guide who registers is not approved until the office approves, and then sees the project list', async ({
  app,
  office,
  server,
  context,
}) => {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const popupPromise = context.waitForEvent('page');
  await app.getButton(app.t('signIn.submit')).click();
  const hostedPage = new BackendPage(await popupPromise, server.apiUrl);
  await hostedPage.page.waitForURL(/oauth\/authorize/);
  await hostedPage.pressControl('registration.title');
  await hostedPage.getField('fields.displayName').fill('Өлзийбаяр');
  await hostedPage.fillLogin(login);
  await hostedPage.getField('fields.passwordConfirmation').fill(login.password);
  await hostedPage.pressControl('registration.submit');
  await hostedPage.pressControl('signIn.title');
  await hostedPage.fillLogin(login);
  await hostedPage.page.locator('form').evaluate((form: HTMLFormElement) => form.requestSubmit());
  await expect(app.getText(app.t('session.notice.not_approved'))).toBeVisible();

  await office.getField('accounts.searchLabel').fill(login.email);
  await office.pressControl('console.applyFilter');
  await office.pressControl('accounts.approve');
  await expect(office.page.getByRole('status')).toHaveText(office.t('flash.accountApproved'));

  await app.signIn(login);
  await expect(app.getButton(app.t('projects.add'))).toBeVisible();
});

test('disabling a recording guide signs them out and stops location; after enabling, their pins sync', async ({
  app,
  panel,
  office,
  server,
  user,
}) => {
  const listMemos = () =>
    server.queryRows(
      'SELECT memo FROM pins JOIN projects ON projects.id = project_id WHERE owner_id = $1 ORDER BY category_id',
      [user.id],
    );
  await app.signIn(user);
  await app.recordNewProject('Gobi Day Tour');
  await expect(panel.locationIndicator).toBeVisible();
  await panel.setOffline(true);
  await app.addPin('hazard', 'Элс');
  await app.addPin('meal', '점심');

  await office.openPath(`/admin/accounts/${user.id}`);
  await office.pressControl('accounts.disable');
  await office.pressControl('accounts.disableTitle');
  await panel.setOffline(false);

  await expect(app.getText(app.t('session.notice.session_expired'))).toBeVisible();
  await expect(panel.locationIndicator).toBeHidden();
  expect(await listMemos()).toEqual([]);

  await office.pressControl('accounts.enable');
  await app.signIn(user);
  await expect.poll(listMemos).toEqual([{ memo: 'Элс' }, { memo: '점심' }]);
});

test('the sign-in form redirects to the app’s URL scheme under the content security policy', async ({
  page,
  server,
  user,
}) => {
  const hostedPage = new BackendPage(page, server.apiUrl);
  await hostedPage.openPath(AUTHORIZATION_PATH);
  await hostedPage.fillLogin(user);

  const requestPromise = page.waitForRequest(request =>
    request.url().startsWith(OAUTH_REDIRECT_URI),
  );
  await page.locator('form').evaluate((form: HTMLFormElement) => form.requestSubmit());

  expect(new URL((await requestPromise).url()).searchParams.has('code')).toBe(true);
});
